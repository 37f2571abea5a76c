export const fakeNetwork = {
  subscribe(listener) {
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: abortController.signal });
    }
    listener(navigator.onLine);
    return () => abortController.abort();
  },
};
