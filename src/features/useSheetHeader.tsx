import { useLayoutEffect } from 'react';

import { HeaderButton } from '../ui/HeaderButton';
import { useStackNavigation } from './routes';

interface SheetHeader {
  closeLabel?: string;
  /** Adds a Save button. Pass a stable function. */
  onSave?: () => unknown;
  isSaving?: boolean;
}

/** Puts the buttons of a sheet into its system header. */
export function useSheetHeader({ closeLabel = 'Cancel', onSave, isSaving }: SheetHeader): void {
  const navigation = useStackNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <HeaderButton label={closeLabel} onPress={() => navigation.goBack()} />,
      headerRight:
        onSave &&
        (() => <HeaderButton label="Save" isPrimary isDisabled={isSaving} onPress={onSave} />),
    });
  }, [closeLabel, isSaving, navigation, onSave]);
}
