import type { NetworkKind } from '../engine/schedule';

export interface Network {
  read(): Promise<NetworkKind>;
  subscribe(listener: (kind: NetworkKind) => void): void;
}
