const ACTIVITY_WINDOW_MS = 2000;

let lastActivityAtMs = 0;

/** Called for every touch and every navigation. */
export function recordUserActivity() {
  lastActivityAtMs = Date.now();
}

export function isUserActive() {
  return Date.now() - lastActivityAtMs < ACTIVITY_WINDOW_MS;
}
