import type { Anchor } from './anchor';

export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<ActionId extends string> {
  title: string;
  message?: string;
  actions: readonly DialogAction<ActionId>[];
  cancelLabel: string;
}

/**
 * A dialog resolves the `id` of the chosen action, or `null` for its cancel button.
 * It never settles if `dismissAll` or a move to the background closes it.
 */
export interface Dialogs {
  showAlert: <ActionId extends string>(
    request: DialogRequest<ActionId>,
  ) => Promise<ActionId | null>;
  showActionSheet: <ActionId extends string>(
    request: DialogRequest<ActionId>,
    anchor: Anchor,
  ) => Promise<ActionId | null>;
  /** Closes open alerts, action sheets, pickers and the share sheet. */
  dismissAll: () => void;
}
