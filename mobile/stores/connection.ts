import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { isInFront, onForeground } from '@/services/session/foreground';

const PROBE_EVERY_MS = 5000;

/** Online means that our server answered the last request, whatever the phone's radio says. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

/** Not twice in quick succession: where only writes fail, each answer would set off another try. */
export function onReconnect(handler: () => void): () => void {
  let lastAt = -Infinity;
  return useConnection.subscribe(({ online }) => {
    if (!online || performance.now() - lastAt < PROBE_EVERY_MS / 2) return;
    lastAt = performance.now();
    handler();
  });
}

/** `probe` asks our server for anything; the answer, or its absence, comes through `setOnline`. */
export function watchConnection(probe: () => void): () => void {
  // NetInfo's own reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((report) =>
    useConnection.subscribe(({ online }) => report(online)),
  );
  focusManager.setEventListener((report) => onForeground(() => report()));
  const probeIfOffline = (): unknown => !useConnection.getState().online && isInFront() && probe();
  const stops = [
    // Only where the radio disagrees, since NetInfo also reports three times at each launch.
    NetInfo.addEventListener(({ isConnected }) => {
      if (isInFront() && isConnected === !useConnection.getState().online) probe();
    }),
    onForeground(probeIfOffline),
  ];
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    stops.forEach((stop) => stop());
    clearInterval(timer);
  };
}
