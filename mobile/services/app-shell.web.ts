/** Has the browser keep the app itself, so that it opens while the server is out of reach. */
export function keepAppSaved(): void {
  // Pages without HTTPS get none.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  // A new release removes this one's files. Drafts and the outbox outlast the reload.
  if (serviceWorker.controller)
    serviceWorker.addEventListener('controllerchange', () => location.reload());
  addEventListener('load', () => {
    serviceWorker.register('/service-worker.js').catch(console.warn);
  });
}
