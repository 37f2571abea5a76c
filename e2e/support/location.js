/** Sets the state of the fake location adapter for the pages that `app` opens from now on. */
export function setLocationState(app, locationState) {
  return app.page.addInitScript((state) => localStorage.setItem('fakeLocation', state), locationState);
}
