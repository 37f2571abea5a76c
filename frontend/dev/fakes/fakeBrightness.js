/** A browser cannot change the screen's brightness, so this only records the request. */
export const fakeBrightness = {
  isMaximized: false,

  async maximizeBrightness() {
    fakeBrightness.isMaximized = true;
    return async () => {
      fakeBrightness.isMaximized = false;
    };
  },
};
