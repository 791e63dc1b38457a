import NetInfo from '@react-native-community/netinfo';

/** Call it once, before watching. */
export function configureNetworkProbe(url: string): void {
  NetInfo.configure({
    reachabilityUrl: url,
    // Any answer proves the connection. A server in trouble gets its own message.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: 3000,
    // Android's own verdict depends on reaching Google, which a state's network may not.
    useNativeReachability: false,
  });
}

/** Calls the handler with the present state, then at each change. Unknown counts as online. */
export function watchNetwork(handler: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    // NetInfo calls an unknown connection unreachable without probing it.
    handler(isConnected === null || (isConnected && isInternetReachable !== false)),
  );
}
