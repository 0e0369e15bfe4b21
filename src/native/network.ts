import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from '../services/network';
import { createObservable } from './observable';

export function createNetwork(): Network {
  // By default, the first listener starts periodic HTTP requests to a third party's server.
  configure({ reachabilityShouldRun: () => false });

  const isConnected = createObservable(true);
  addEventListener((state) => isConnected.setValue(state.isConnected !== false));
  return { isConnected };
}
