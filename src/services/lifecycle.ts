import type { Unsubscribe } from '../lib/Emitter';

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
