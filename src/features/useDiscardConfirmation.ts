import { usePreventRemove } from '@react-navigation/native';

import { useStoreContext } from '../stores/storeContext';
import { useStackNavigation } from './routes';

/** Asks before Cancel, a swipe or a key command closes a form that `hasUnsavedInput`. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, title: string): void {
  const { dialogs } = useStoreContext();
  const navigation = useStackNavigation();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void dialogs
      .askConfirmation({
        title,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep Editing',
        isDestructive: true,
      })
      .then((isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      });
  });
}
