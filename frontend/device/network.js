import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a third-party host. A failed API request already shows that the server is unreachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * @param {(isOnline: boolean) => void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
