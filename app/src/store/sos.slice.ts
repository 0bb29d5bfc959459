import { createSlice } from '@reduxjs/toolkit';

export const sosSlice = createSlice({ name: 'sos', initialState: {}, reducers: {} });
