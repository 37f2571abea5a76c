/**
 * Set `localStorage.fakeScreenLock` to none, passcode, fingerprint or face, and `localStorage.fakeUnlockOutcome` to
 * cancelled, locked_out or failed, to preview that state.
 */
export const fakeScreenLock = {
  getMethod: async () => localStorage.getItem('fakeScreenLock') ?? 'fingerprint',

  async authenticateOwner() {
    if ((await fakeScreenLock.getMethod()) === 'none') {
      return 'failed';
    }
    return localStorage.getItem('fakeUnlockOutcome') ?? 'unlocked';
  },
};
