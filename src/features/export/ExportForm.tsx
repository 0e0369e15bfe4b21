import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../core/entry';
import type { ExportFormat } from '../../stores/exportStore';
import { useAppStore } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { formatEntryCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { formatEntryTitle } from '../entryText';
import { FormatChoice } from './FormatChoice';

const MAX_LISTED_ENTRIES = 100;

export function ExportForm(): ReactNode {
  const entryCount = useAppStore('entries', ({ entries }) => entries.length);
  const { step, startExport, shareIncompleteExport, cancelExport } = useAppStore(
    'export',
    (state) => state,
  );
  const [format, setFormat] = useState<ExportFormat>('csv');
  const anchor = useRef<View>(null);

  function renderControls(): ReactNode {
    switch (step.status) {
      case 'reading':
        return (
          <>
            <ProgressBar
              label={`Preparing ${step.completedCount.toLocaleString()} of ${formatEntryCount(step.totalCount)}`}
              fraction={step.completedCount / step.totalCount}
            />
            <Button label="Stop export" variant="secondary" onPress={cancelExport} />
          </>
        );
      case 'incomplete':
        return (
          <>
            <MissingEntriesNotice entries={step.missingEntries} />
            {step.exportableCount > 0 && (
              <Button
                label={
                  step.exportableCount === 1
                    ? 'Export the other entry'
                    : `Export the other ${formatEntryCount(step.exportableCount)}`
                }
                icon={Share}
                onPress={() => shareIncompleteExport(anchor.current)}
              />
            )}
          </>
        );
      default:
        return (
          <>
            {step.status === 'failed' && (
              <Notice
                tone="danger"
                title="Couldn’t export"
                hint="No file was shared. Please try again."
              />
            )}
            <Button
              label={`Export ${formatEntryCount(entryCount)}`}
              icon={Share}
              onPress={() => startExport(format, anchor.current)}
            />
          </>
        );
    }
  }

  return (
    <ScrollScreen>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title="The file contains your secrets in plaintext"
        hint="Anyone who opens it can create your codes. This app does not import the file."
      />
      {step.status !== 'incomplete' && (
        <FormatChoice format={format} isDisabled={step.status === 'reading'} onChange={setFormat} />
      )}
      <View ref={anchor} collapsable={false} style={styles.controls}>
        {renderControls()}
      </View>
    </ScrollScreen>
  );
}

function MissingEntriesNotice({ entries }: { entries: readonly Entry[] }): ReactNode {
  const titles = entries
    .slice(0, MAX_LISTED_ENTRIES)
    .map((entry) => `• ${formatEntryTitle(entry)}`);
  const unlistedCount = entries.length - titles.length;
  const reason = entries.length === 1 ? 'Its secret is' : 'Their secrets are';
  const lines = [`${reason} not on this device:`, ...titles];
  if (unlistedCount > 0) lines.push(`and ${unlistedCount.toLocaleString()} more`);
  return (
    <Notice
      tone="danger"
      title={`${formatEntryCount(entries.length)} can’t be exported`}
      hint={lines.join('\n')}
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: 16 } });
