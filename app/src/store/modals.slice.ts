import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of the open modals, topmost last. */
export const modalsSlice = createSlice({
  name: 'modals',
  initialState: [] as string[],
  reducers: {
    addModal: (ids, { payload }: PayloadAction<string>) => [...ids, payload],
    removeModal: (ids, { payload }: PayloadAction<string>) => ids.filter(id => id !== payload),
  },
});

export const { addModal, removeModal } = modalsSlice.actions;
