import type { ReactNode } from 'react';

import { useAppStore } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { usePurchaseActions } from './usePurchaseActions';

/** The compact purchase button of the trial banner and of Settings. */
export function BuyButton(): ReactNode {
  const activity = useAppStore('purchase', (state) => state.activity);
  const { buyUnlock } = usePurchaseActions();
  return (
    <Button
      label="Buy once"
      isCompact
      isBusy={activity === 'purchasing'}
      isDisabled={activity === 'restoring'}
      onPress={buyUnlock}
    />
  );
}
