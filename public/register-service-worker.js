// The service worker caches the app's files, so that the page opens with no signal.
window.addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
