import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';

import { useAppStore } from '../../stores/storeContext';
import { IconBadge } from '../../ui/IconBadge';
import { MessageScreen } from '../../ui/MessageScreen';
import { useSheetHeader } from '../useSheetHeader';
import { ExportForm } from './ExportForm';

export function ExportScreen(): ReactNode {
  const hasEntries = useAppStore('entries', ({ entries }) => entries.length > 0);
  const isShared = useAppStore('export', ({ step }) => step.status === 'shared');
  const cancelExport = useAppStore('export', (state) => state.cancelExport);

  useSheetHeader({ closeLabel: isShared || !hasEntries ? 'Done' : 'Cancel' });
  useEffect(() => cancelExport, [cancelExport]);

  if (isShared) {
    return (
      <MessageScreen
        hasHeader
        illustration={<IconBadge icon={CircleCheck} />}
        title="Exported"
        message="The app has deleted its own copy of the file. Keep yours somewhere only you can open."
      />
    );
  }
  if (!hasEntries) {
    return (
      <MessageScreen
        hasHeader
        illustration={<IconBadge icon={Share} />}
        title="Nothing to export"
        message="Once you have added an entry, you can save a copy of it here."
      />
    );
  }
  return <ExportForm />;
}
