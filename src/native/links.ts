import { Linking } from 'react-native';

import type { Links } from '../services/links';

export function createLinks(): Links {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
  };
}
