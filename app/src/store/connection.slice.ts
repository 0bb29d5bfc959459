import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ConnectionState = {
  isOnline: boolean;
  /** `connecting` lasts until the first attempt of a session succeeds or fails. */
  socketStatus: 'connecting' | 'connected' | 'disconnected';
};

const initialState: ConnectionState = { isOnline: true, socketStatus: 'connecting' };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    updateConnection: (state, { payload }: PayloadAction<Partial<ConnectionState>>) =>
      Object.assign(state, payload),
  },
});

export const { updateConnection } = connectionSlice.actions;
