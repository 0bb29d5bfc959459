import { createSlice } from '@reduxjs/toolkit';

export const gateSlice = createSlice({ name: 'gate', initialState: {}, reducers: {} });
