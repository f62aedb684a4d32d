export { goBack, type HeaderAction } from './Header';
export { Screen } from './Screen';
export { UnsavedGuard } from './UnsavedGuard';
