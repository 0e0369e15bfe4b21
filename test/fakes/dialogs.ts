import type { DialogRequest, Dialogs } from '../../src/services/dialogs';
import type { Observable, Subscribe } from '../../src/services/subscription';
import type { FakeAppLifecycle } from './appLifecycle';
import { createEmitter } from './observable';
import { createSystemPrompt } from './systemPrompt';

export interface OpenDialog extends DialogRequest<string> {
  type: 'alert' | 'actionSheet';
}

export interface FakeDialogs extends Dialogs {
  openDialog: Observable<OpenDialog | null>;
  /** Presses the open dialog's button with `label`, which may be its `cancelLabel`. */
  chooseAction: (label: string) => void;
  /** Fires on `dismissAll` and on a move to the background. */
  onDismissAll: Subscribe;
}

export function createFakeDialogs(appLifecycle: FakeAppLifecycle): FakeDialogs {
  const prompt = createSystemPrompt<OpenDialog, string>({ name: 'dialog' });
  const dismissal = createEmitter();

  async function showDialog<ActionId extends string>(
    type: OpenDialog['type'],
    request: DialogRequest<ActionId>,
  ): Promise<ActionId | null> {
    const label = await prompt.show({ ...request, type });
    return request.actions.find((action) => action.label === label)?.id ?? null;
  }

  function chooseAction(label: string): void {
    const dialog = prompt.openRequest.getValue();
    const labels = dialog && [...dialog.actions.map((action) => action.label), dialog.cancelLabel];
    if (labels !== null && !labels.includes(label)) {
      throw new Error(`Expected label in ${JSON.stringify(labels)}, received "${label}"`);
    }
    prompt.answer(label);
  }

  function dismissAll(): void {
    prompt.dismiss();
    dismissal.emit(undefined);
  }

  appLifecycle.onBackground(dismissAll);

  return {
    openDialog: prompt.openRequest,
    chooseAction,
    dismissAll,
    onDismissAll: dismissal.subscribe,
    showAlert: (request) => showDialog('alert', request),
    showActionSheet: (request) => showDialog('actionSheet', request),
  };
}
