import type { NetworkState } from '@/platform/PlaceServices';

export class FakeNetworkState implements NetworkState {
  private isConnected = true;
  private readonly listeners = new Set<() => void>();

  isOnline = (): boolean => this.isConnected;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener());
  }
}
