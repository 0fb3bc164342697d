import {
  addEventListener,
  configure,
  NetInfoStateType,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { NetworkKind } from '../src/engine/schedule';
import type { Network } from '../src/ports/Network';
import { onAppOpened } from './onAppOpened';

/** `isConnected` is no guide: Android makes it false for a network that it merely cannot name. */
function kindOf({ type, details }: NetInfoState): NetworkKind {
  switch (type) {
    case NetInfoStateType.none:
      return 'offline';
    case NetInfoStateType.cellular:
      return 'mobile';
    case NetInfoStateType.wifi:
    case NetInfoStateType.ethernet:
      return 'wifi';
    default:
      return details?.isConnectionExpensive ? 'mobile' : 'wifi';
  }
}

export function createNetwork(): Network {
  // Otherwise NetInfo polls a Google server on iOS.
  configure({ reachabilityShouldRun: () => false });
  // A suspended app hears of no change. A refresh reaches the subscribers too.
  onAppOpened(refresh);
  return {
    read: async () => kindOf(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(kindOf(state))),
  };
}
