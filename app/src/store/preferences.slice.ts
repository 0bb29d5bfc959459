import { LANGUAGES } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

/** Settings of this device. Null selects the device's language or the build's server. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  serverUrl: z.string().nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = { language: null, theme: 'system', serverUrl: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) =>
      Object.assign(state, payload),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
