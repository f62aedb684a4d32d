import { createSlice } from '@reduxjs/toolkit';

// SEAM
export const liveSlice = createSlice({ name: 'live', initialState: {}, reducers: {} });
