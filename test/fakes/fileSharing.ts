import type { FileSharing } from '../../src/services/fileSharing';
import type { AppProcess } from './appProcess';
import { type CallMonitor, createCallMonitor } from './callMonitor';
import type { DeviceState } from './deviceState';
import type { FakeDialogs } from './dialogs';
import { createSystemPrompt, type SystemPrompt } from './systemPrompt';

const TEMPORARY_DIRECTORY_URL = 'file:///app/tmp/';
const INBOX_DIRECTORY_URL = 'file:///app/Documents/Inbox/';

export interface SharedFile {
  fileName: string;
  contents: string;
}

interface FileSharingCall {
  method: keyof FileSharing;
}

export interface FakeFileSharing extends FileSharing {
  calls: CallMonitor<FileSharingCall>;
  /** Stays open by default. `dismiss` is the share that never settles. */
  shareSheet: SystemPrompt<SharedFile, 'shared' | 'cancelled'>;
  listTemporaryFileUrls: () => string[];
  /** Copies a file into the Inbox, as "Open in" does, and returns its URL. */
  addInboxCopy: (fileName: string) => string;
  listInboxFileUrls: () => string[];
}

function throwFileError(): never {
  throw new Error('Injected file sharing failure');
}

export function createFakeFileSharing(
  state: DeviceState,
  dialogs: FakeDialogs,
  appProcess: AppProcess,
): FakeFileSharing {
  const { calls, runCall } = createCallMonitor<FileSharingCall>(appProcess);
  const shareSheet = createSystemPrompt<SharedFile, 'shared' | 'cancelled'>({
    name: 'share sheet',
  });

  async function executeCall<Value>(
    method: keyof FileSharing,
    finalStep: () => Value | Promise<Value>,
  ): Promise<Value> {
    return runCall({ method }, { finalStep, fail: throwFileError });
  }

  dialogs.onDismissAll(shareSheet.dismiss);

  return {
    calls,
    shareSheet,
    writeTemporaryFile: (fileName, contents) =>
      executeCall('writeTemporaryFile', () => {
        if (state.isLocked) throw new Error('Expected an unlocked device for a protected file');
        const fileUrl = TEMPORARY_DIRECTORY_URL + encodeURIComponent(fileName);
        state.temporaryFiles.set(fileUrl, contents);
        return fileUrl;
      }),
    shareFile: (fileUrl) =>
      executeCall('shareFile', () => {
        const contents = state.temporaryFiles.get(fileUrl);
        if (contents === undefined) throw new Error(`Expected a file at fileUrl ${fileUrl}`);
        const fileName = decodeURIComponent(fileUrl.slice(TEMPORARY_DIRECTORY_URL.length));
        return shareSheet.show({ fileName, contents });
      }),
    deleteTemporaryFiles: () =>
      executeCall('deleteTemporaryFiles', () => state.temporaryFiles.clear()),
    deleteInboxCopy: (fileUrl) =>
      executeCall('deleteInboxCopy', () => {
        state.inboxFileUrls = state.inboxFileUrls.filter((other) => other !== fileUrl);
      }),
    listTemporaryFileUrls: () => [...state.temporaryFiles.keys()],
    addInboxCopy(fileName) {
      const fileUrl = INBOX_DIRECTORY_URL + encodeURIComponent(fileName);
      state.inboxFileUrls.push(fileUrl);
      return fileUrl;
    },
    listInboxFileUrls: () => [...state.inboxFileUrls],
  };
}
