/** Has the browser store the app, so that it opens with no connection. Needs https or localhost. */
export async function prepareOfflineStart(): Promise<void> {
  if (__DEV__ || !window.isSecureContext) return;
  // Asks the browser not to evict the outbox when the disk runs low.
  await navigator.storage.persist();
  await navigator.serviceWorker.register('/service-worker.js');
}
