import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Entry } from '../../core/entry';
import type { SecretState } from '../../stores/secretsStore';
import { useAppStore } from '../../stores/storeContext';
import { EntryIcon } from '../../ui/brandIcons/EntryIcon';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens';
import { CODE_LINE_HEIGHT_RATIO, CODE_WIDTH_RATIO, CodeText } from '../CodeText';
import { getMissingSecretText, UNREADABLE_SECRET_TEXT } from '../entryText';
import { useCopiedTimeStep, useTimeStep } from '../useCountdown';
import type { RowLayout } from './rowLayout';

export const MIN_ROW_HEIGHT = 82;
const CHEVRON_WIDTH = 28;

export function hasRing({ status }: SecretState): boolean {
  return status === 'ready' || status === 'loading';
}

interface RowContentProps {
  entry: Entry;
  secretState: SecretState;
  layout: RowLayout;
}

/** The icon, the names and the code of a row. */
export function RowContent({ entry, secretState, layout }: RowContentProps): ReactNode {
  const styles = useStyles();
  const { isStacked, padding, iconGap, iconSize, detailsWidth } = layout;
  const lineCount = isStacked ? 2 : 1;

  return (
    <View
      style={[
        { gap: iconGap },
        isStacked
          ? { padding }
          : [
              styles.inline,
              {
                paddingLeft: padding,
                paddingRight: hasRing(secretState) ? detailsWidth : CHEVRON_WIDTH,
              },
            ],
      ]}
    >
      <EntryIcon name={entry.name} issuer={entry.issuer} size={iconSize} />
      <View style={!isStacked && styles.texts}>
        <View style={!isStacked && styles.names}>
          {entry.syncState === 'conflict' && (
            <Icon icon={TriangleAlert} color="warning" size={15} />
          )}
          <Text
            variant="label"
            numberOfLines={lineCount}
            style={!isStacked && (entry.accountName === null ? styles.shrinkingText : styles.name)}
          >
            {entry.name}
          </Text>
          {entry.accountName !== null && (
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={lineCount}
              style={!isStacked && styles.account}
            >
              {entry.accountName}
            </Text>
          )}
        </View>
        <CodeLine entry={entry} secretState={secretState} layout={layout} />
      </View>
    </View>
  );
}

function CodeLine({ entry, secretState, layout: { codeFontSize } }: RowContentProps): ReactNode {
  const styles = useStyles();
  const timeStep = useTimeStep();
  const isCopied = useCopiedTimeStep(entry.id) === timeStep;
  const isSyncEnabled = useAppStore('sync', (state) => state.isEnabled);

  switch (secretState.status) {
    case 'ready':
      return (
        <CodeText
          code={secretState.getCode(timeStep)}
          fontSize={codeFontSize}
          color={isCopied ? 'success' : 'text'}
        />
      );
    case 'loading':
      return (
        <View
          style={[styles.loading, { height: Math.round(codeFontSize * CODE_LINE_HEIGHT_RATIO) }]}
        >
          <View style={[styles.loadingBar, { width: codeFontSize * CODE_WIDTH_RATIO }]} />
        </View>
      );
    case 'missing':
      return (
        <StatusLine
          icon={isSyncEnabled ? CloudDownload : CloudOff}
          color="secondaryText"
          text={getMissingSecretText(isSyncEnabled)}
        />
      );
    case 'unreadable':
      return <StatusLine icon={CircleAlert} color="danger" text={UNREADABLE_SECRET_TEXT} />;
  }
}

function StatusLine(props: { icon: LucideIcon; color: ColorName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <Icon icon={props.icon} color={props.color} size={16} />
      <Text variant="callout" color={props.color} style={styles.shrinkingText}>
        {props.text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  names: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkingText: { flexShrink: 1 },
  // A long name leaves room for the start of the account.
  name: { flexShrink: 0, maxWidth: '62%' },
  account: { flex: 1, marginTop: 1 },
  loading: { paddingVertical: 7 },
  loadingBar: { flex: 1, borderRadius: 6, backgroundColor: colors.separator },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 4 },
}));
