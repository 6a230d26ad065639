/** Stores the built app in the browser, so that it opens with no network. */
export function keepAppOffline(): void {
    if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');
}
