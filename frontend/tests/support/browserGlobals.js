/** Installs empty versions of the browser globals that the stand-ins in dev/ use. `document.body.children` is a Set. */
export function installBrowserGlobals() {
  const storedValues = new Map();
  globalThis.localStorage = {
    getItem: (key) => storedValues.get(key) ?? null,
    setItem: (key, value) => storedValues.set(key, String(value)),
    removeItem: (key) => storedValues.delete(key),
  };

  const children = new Set();
  function createElement() {
    const listeners = {};
    const element = {
      style: {},
      addEventListener: (eventName, listener) => (listeners[eventName] = listener),
      click: () => listeners.click(),
      remove: () => children.delete(element),
    };
    return element;
  }
  globalThis.document = { createElement, body: { children, append: (element) => children.add(element) } };
}

/** Libraries take a global `document` to mean a browser, so it must be gone before they load. */
export function removeBrowserGlobals() {
  delete globalThis.localStorage;
  delete globalThis.document;
}
