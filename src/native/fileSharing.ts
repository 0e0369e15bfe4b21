import { Share } from 'react-native';

import { files } from '../../modules/apple-services';
import type { FileSharing } from '../services/fileSharing';
import { getAnchorTag } from './anchor';

/** Copy would put the secrets on the clipboard without an expiry, also for other devices. */
const EXCLUDED_ACTIVITY_TYPES = ['com.apple.UIKit.activity.CopyToPasteboard'];

export function createFileSharing(): FileSharing {
  return {
    writeTemporaryFile: (fileName, contents) => files.writeTemporaryFile(fileName, contents),
    async shareFile(fileUrl, anchor) {
      const { action } = await Share.share(
        { url: fileUrl },
        { anchor: getAnchorTag(anchor), excludedActivityTypes: EXCLUDED_ACTIVITY_TYPES },
      );
      return action === 'sharedAction' ? 'shared' : 'cancelled';
    },
    deleteTemporaryFiles: () => files.deleteTemporaryFiles(),
    deleteInboxCopy: (fileUrl) => files.deleteInboxCopy(fileUrl),
  };
}
