import { createSlice } from '@reduxjs/toolkit';

// SEAM
export const alertsSlice = createSlice({ name: 'alerts', initialState: {}, reducers: {} });
