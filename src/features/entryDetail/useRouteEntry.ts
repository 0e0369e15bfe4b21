import { StackActions, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Entry } from '../../core/entry';
import { useAppStore } from '../../stores/storeContext';
import { useStackNavigation } from '../routes';
import { useLastValue } from '../useLastValue';

/** Returns the entry that a screen shows, and closes that screen if it is deleted anywhere. */
export function useRouteEntry(entryId: string): { entry: Entry | undefined; isDeleted: boolean } {
  const navigation = useStackNavigation();
  const routeKey = useRoute().key;
  const liveEntry = useAppStore('entries', (state) => state.getEntry(entryId));
  const showToast = useAppStore('toast', (state) => state.showToast);
  const isDeleted = liveEntry === undefined;

  useEffect(() => {
    if (!isDeleted) return;
    showToast('Deleted');
    // With `source` and `target`, the action removes this route even if another is above it.
    navigation.dispatch({
      ...StackActions.pop(),
      source: routeKey,
      target: navigation.getState().key,
    });
  }, [isDeleted, navigation, routeKey, showToast]);

  return { entry: useLastValue(liveEntry), isDeleted };
}
