import type { Anchor } from './anchor';

export interface FileSharing {
  /** Writes `contents` as UTF-8 with complete file protection and resolves the file URL. */
  writeTemporaryFile: (fileName: string, contents: string) => Promise<string>;
  /** Opens the share sheet. May never settle if the user picks a target and then cancels. */
  shareFile: (fileUrl: string, anchor: Anchor) => Promise<'shared' | 'cancelled'>;
  /** Deletes every file that `writeTemporaryFile` created, in this launch or an earlier one. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Deletes `fileUrl` if it is the system's copy in the app's Inbox, and never an original. */
  deleteInboxCopy: (fileUrl: string) => Promise<void>;
}
