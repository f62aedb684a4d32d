import { createSlice } from '@reduxjs/toolkit';

// SEAM
export const chokeSlice = createSlice({ name: 'choke', initialState: {}, reducers: {} });
