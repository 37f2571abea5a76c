const RESPONSES = {
  granted: { granted: true, status: 'granted', canAskAgain: true },
  undecided: { granted: false, status: 'undetermined', canAskAgain: true },
  denied: { granted: false, status: 'denied', canAskAgain: true },
  blocked: { granted: false, status: 'denied', canAskAgain: false },
};

/** Creates the native side of one permission. The user accepts every prompt. */
export function createNativePermission(initialPermission = 'granted') {
  let permission = initialPermission;
  return {
    getPermissionsAsync: async () => RESPONSES[permission],
    async requestPermissionsAsync() {
      permission = permission === 'blocked' ? 'blocked' : 'granted';
      return RESPONSES[permission];
    },
  };
}
