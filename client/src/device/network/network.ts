import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';

const probeEveryMs = 3000;
const probeTimeoutMs = 15_000;

// Its probe would go to Google, and Android's own verdict, which it passes on whatever it is told,
// is whether Google can be reached. So NetInfo says only whether there is a connection at all.
NetInfo.configure({reachabilityShouldRun: () => false});

let probeUrl = '';
const callWatchers = new Set<(answered: boolean) => void>();

/** Call it once, before watching. */
export function configureNetworkProbe(url: string): void {
  probeUrl = url;
}

/** Any answer proves the connection. A server in trouble gets its own message. */
export function reportCall(answered: boolean): void {
  for (const watcher of callWatchers) watcher(answered);
}

/** Asks until the server answers. Returns a function that stops it. */
function startProbing(onResult: (answered: boolean) => void): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout>;
  let call: AbortController;
  async function probe(): Promise<void> {
    call = new AbortController();
    timer = setTimeout(() => call.abort(), probeTimeoutMs);
    const reply = await fetch(probeUrl, {method: 'HEAD', signal: call.signal}).catch(() => null);
    if (stopped) return;
    clearTimeout(timer);
    if (!reply) timer = setTimeout(probe, probeEveryMs);
    onResult(reply !== null);
  }
  void probe();
  return () => {
    stopped = true;
    clearTimeout(timer);
    call.abort();
  };
}

/**
 * Calls the handler with the present state, then at each change. Offline is having no connection,
 * or one on which a call went unanswered and a probe then did too.
 */
export function watchNetwork(handler: (online: boolean) => void): () => void {
  let connected = true;
  let online: boolean | undefined;
  let stopProbing: (() => void) | undefined;

  function report(now: boolean): void {
    if (now !== online) handler((online = now));
  }
  function settle(now: boolean): void {
    stopProbing?.();
    stopProbing = undefined;
    report(now);
  }
  function watchCall(answered: boolean): void {
    if (!connected) return;
    if (answered) settle(true);
    else stopProbing ??= startProbing(reached => (reached ? settle(true) : report(false)));
  }

  callWatchers.add(watchCall);
  const unsubscribe = NetInfo.addEventListener(({type}) => {
    const wasConnected = connected;
    // Not `isConnected`, which is false for a kind of connection that NetInfo does not know.
    connected = type !== NetInfoStateType.none;
    // Android also reports each change of signal strength, which proves nothing.
    if (connected !== wasConnected || online === undefined) settle(connected);
  });
  return () => {
    callWatchers.delete(watchCall);
    unsubscribe();
    stopProbing?.();
  };
}
