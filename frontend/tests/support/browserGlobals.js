let installedNames = [];

function createLocalStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, String(value)),
    removeItem: (key) => values.delete(key),
  };
}

/** A CacheStorage with one cache. */
function createCaches() {
  const responses = new Map();
  const cache = {
    match: async (url) => responses.get(url)?.clone(),
    put: async (url, response) => responses.set(url, response),
    delete: async (url) => responses.delete(url),
  };
  return { open: async () => cache, delete: async () => responses.clear() };
}

function createDocument(openUrl) {
  const children = new Set();

  function createElement() {
    const listeners = {};
    const descendants = {};
    const element = {
      style: {},
      addEventListener: (eventName, listener) => (listeners[eventName] = listener),
      click: () => (element.href ? openUrl(element.href) : listeners.click()),
      querySelector: (selector) => (descendants[selector] ??= createElement()),
      remove: () => children.delete(element),
    };
    return element;
  }
  return { createElement, body: { children, append: (element) => children.add(element) } };
}

/**
 * Installs empty versions of the browser globals that the stand-ins in dev/ use. `document.body.children` is a Set.
 * `openedUrls` lists each opened window and clicked link.
 */
export function installBrowserGlobals() {
  const windowEvents = new EventTarget();
  const openedUrls = [];
  function openUrl(url) {
    openedUrls.push(url);
    return new EventTarget();
  }

  const globals = {
    addEventListener: windowEvents.addEventListener.bind(windowEvents),
    caches: createCaches(),
    dispatchEvent: windowEvents.dispatchEvent.bind(windowEvents),
    document: createDocument(openUrl),
    localStorage: createLocalStorage(),
    location: { origin: 'http://localhost:8081' },
    open: openUrl,
  };
  Object.assign(globalThis, globals);
  installedNames = Object.keys(globals);
  return { openedUrls };
}

/** Libraries take a global `document` to mean a browser, so it must be gone before they load. */
export function removeBrowserGlobals() {
  installedNames.forEach((name) => delete globalThis[name]);
}
