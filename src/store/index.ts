import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { alertsSlice } from './alerts';
import { chokeSlice } from './choke';
import { liveSlice } from './live';
import { sessionSlice } from './session';
import { syncSlice } from './sync';

export const store = configureStore({
  reducer: combineSlices(sessionSlice, syncSlice, liveSlice, alertsSlice, chokeSlice),
});

export type AppState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
