/** Reports whether the device has a network connection, without making a request. */
export class NetworkMonitor {
  constructor(netInfo) {
    this.netInfo = netInfo;
    // By default netinfo polls a Google server to check reachability.
    netInfo.configure({reachabilityShouldRun: () => false});
  }

  /**
   * Calls `listener(isOnline)` now and on each change, and returns a function
   * that unsubscribes. An unknown state counts as online.
   */
  subscribe(listener) {
    return this.netInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  }
}
