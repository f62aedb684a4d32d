import { createSlice } from '@reduxjs/toolkit';

// SEAM
export const sessionSlice = createSlice({ name: 'session', initialState: {}, reducers: {} });
