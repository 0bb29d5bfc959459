import { createSlice } from '@reduxjs/toolkit';

export const roundsSlice = createSlice({ name: 'rounds', initialState: {}, reducers: {} });
