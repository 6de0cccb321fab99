import type NetInfo from '@react-native-community/netinfo';
import type { Network } from './types';

export type NetInfoLibrary = Pick<typeof NetInfo, 'configure' | 'addEventListener'>;

export const createNetwork = (library: NetInfoLibrary): Network => {
  // Left alone, NetInfo polls a Google address every minute. Without that only `isConnected` means anything.
  library.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<() => void>();
  let offline = false;
  library.addEventListener(({ isConnected }) => {
    const wasOffline = offline;
    offline = isConnected === false;
    if (wasOffline && !offline) listeners.forEach((listener) => listener());
  });
  return {
    isOffline: () => offline,
    onReconnect: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
