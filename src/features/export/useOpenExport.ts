import { useStoreContext } from '../../stores/storeContext';
import { useStackNavigation } from '../routes';

/** Returns the only way into Export, which starts with a fresh authentication. */
export function useOpenExport(): () => Promise<void> {
  const { stores } = useStoreContext();
  const navigation = useStackNavigation();
  return async function openExport() {
    if (await stores.lock.getState().reauthenticate('Export your secrets')) {
      navigation.navigate('Export');
    }
  };
}
