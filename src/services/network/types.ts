import type { Stop } from '../device/types';

export interface Network {
  isOffline(): boolean;
  onReconnect(listener: () => void): Stop;
}
