// Reloads the page of a running import, to show its progress.

const REFRESH_INTERVAL_MS = 1000;

setTimeout(() => location.reload(), REFRESH_INTERVAL_MS);
