import { hasDraftInput } from '../core/draft';
import { parseEntryUri } from '../core/entryForm';
import type { Services } from '../services/services';
import type { DialogActions } from './dialogActions';
import { getInputMessage, type RejectedInput } from './inputMessages';
import type { Stores } from './storeContext';

export interface LinkHandler {
  /** Opens the link that arrived while locked, and returns whether there was one. */
  openPendingLink: () => boolean;
}

/** Receives `otpauth:` links and opened files. A link pre-fills Add Entry and never saves. */
export function createLinkHandler(
  { fileSharing, links }: Pick<Services, 'fileSharing' | 'links'>,
  stores: Pick<Stores, 'draft' | 'lock'>,
  dialogs: DialogActions,
): LinkHandler {
  let pendingUrl: string | null = null;

  function showRejection(rejectedInput: RejectedInput): Promise<void> {
    const { title, hint } = getInputMessage(rejectedInput);
    return dialogs.showMessage({ title, message: hint });
  }

  async function confirmReplacement(): Promise<boolean> {
    const { draft } = stores.draft.getState();
    if (draft === null || !hasDraftInput(draft)) return true;
    return dialogs.askConfirmation({
      title: 'Replace the entry you were adding?',
      message: 'It has not been saved. This link is for another one.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function openUrl(url: string): Promise<void> {
    if (isFileUrl(url)) return showRejection({ code: 'bulkImport' });
    const uri = parseEntryUri(url);
    if (!uri.ok) return showRejection(uri.error);
    const { draft, openDraft, replaceDraft } = stores.draft.getState();
    // The link of the open draft must not undo the user's edits.
    if (draft?.values.secret === uri.value.secret) openDraft('manual');
    else if (await confirmReplacement()) replaceDraft(uri.value);
  }

  function receiveUrl(url: string | null): void {
    if (url === null) return;
    // The file can hold secrets, so its copy does not wait for the unlock. It is never read.
    if (isFileUrl(url)) fileSharing.deleteInboxCopy(url).catch(() => undefined);
    if (stores.lock.getState().status === 'unlocked') void openUrl(url);
    else pendingUrl = url;
  }

  links.onUrl(receiveUrl);
  void links.getInitialUrl().then(receiveUrl);

  return {
    openPendingLink() {
      const url = pendingUrl;
      pendingUrl = null;
      if (url !== null) void openUrl(url);
      return url !== null;
    },
  };
}

function isFileUrl(url: string): boolean {
  return url.startsWith('file:');
}
