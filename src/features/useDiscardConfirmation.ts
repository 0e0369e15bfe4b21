import { usePreventRemove, useRoute } from '@react-navigation/native';

import { useStoreContext } from '../stores/storeContext';
import { useStackNavigation } from './routes';

/** Asks before Cancel, a swipe or a key command closes a form that `hasUnsavedInput`. */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  title: string,
  onDiscard?: () => void,
): void {
  const { dialogs } = useStoreContext();
  const navigation = useStackNavigation();
  const routeKey = useRoute().key;

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void dialogs
      .askConfirmation({
        title,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep Editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (!isConfirmed) return;
        // A remote deletion or the end of the trial can close the form under the dialog.
        const isOpen = navigation.getState().routes.some(({ key }) => key === routeKey);
        // The repeated action emits no second `beforeRemove` event for this screen.
        if (isOpen) navigation.dispatch(data.action);
        onDiscard?.();
      });
  });
}
