import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useAppStore } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/IconBadge';
import { MessageScreen } from '../../ui/MessageScreen';

export function StorageErrorScreen(props: { loadStatus: 'failed' | 'newerFormat' }): ReactNode {
  const loadEntries = useAppStore('entries', (state) => state.loadEntries);

  if (props.loadStatus === 'newerFormat') {
    return (
      <MessageScreen
        illustration={<IconBadge icon={CircleArrowUp} />}
        title="Update Authenticator"
        message="Your entries were saved by a newer version. They are untouched, and will open once you update the app in the App Store."
      />
    );
  }
  return (
    <MessageScreen
      illustration={<IconBadge icon={TriangleAlert} tone="danger" />}
      title="Couldn’t open your entries"
      message="Nothing was deleted. If this keeps happening, free up some storage and restart your device."
    >
      <Button label="Try again" onPress={loadEntries} />
    </MessageScreen>
  );
}
