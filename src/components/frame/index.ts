export { goBack, type HeaderAction } from './Header';
export { LongList } from './LongList';
export { Screen } from './Screen';
export { UnsavedGuard } from './UnsavedGuard';
