import SystemClipboard from '@react-native-clipboard/clipboard';

import { device } from '../../modules/apple-services';
import type { Clipboard } from '../services/clipboard';

export function createClipboard(): Clipboard {
  return {
    // The clipboard library can set neither an expiry nor the local-only option.
    writeExpiringText: (text, expirySeconds) => device.writeExpiringText(text, expirySeconds),
    readText: () => SystemClipboard.getString(),
  };
}
