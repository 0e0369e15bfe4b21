import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../core/entry';
import { formatCode } from '../../core/totp';
import type { SecretState } from '../../stores/secretsStore';
import { useAppStore } from '../../stores/storeContext';
import { EntryIcon } from '../../ui/brandIcons/EntryIcon';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CODE_WIDTH_RATIO, CodeText } from '../CodeText';
import { CountdownRing } from '../CountdownRing';
import { getMissingSecretText, spellCharacters, UNREADABLE_SECRET_TEXT } from '../entryText';
import { useCopiedTimeStep, useTimeStep } from '../useCountdown';

const CARD_PADDING = 16;
const CODE_FONT_SIZE = 50;

const KEYCHAIN_HINT =
  'Secrets travel through iCloud Keychain. On each device, open Settings, tap your name, then iCloud, then Passwords, and turn on syncing.';

interface CodeCardProps {
  entry: Entry;
  secretState: SecretState;
}

export function CodeCard({ entry, secretState }: CodeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.centered}>
        <EntryIcon name={entry.name} issuer={entry.issuer} size={60} />
        <Text variant="subheading" role="heading" isCentered style={styles.name}>
          {entry.name}
        </Text>
        {entry.accountName !== null && (
          <Text variant="callout" color="secondaryText" isCentered style={styles.account}>
            {entry.accountName}
          </Text>
        )}
      </View>
      <CodeArea entry={entry} secretState={secretState} />
    </Card>
  );
}

function CodeArea({ entry, secretState }: CodeCardProps): ReactNode {
  const isSyncEnabled = useAppStore('sync', (state) => state.isEnabled);
  const loadSecretState = useAppStore('secrets', (state) => state.loadSecretState);

  switch (secretState.status) {
    case 'ready':
      return <CurrentAndNextCode entryId={entry.id} getCode={secretState.getCode} />;
    case 'loading':
      return <Spinner />;
    case 'missing':
      return (
        <Notice
          tone="accent"
          icon={CloudDownload}
          title={getMissingSecretText(isSyncEnabled)}
          hint={
            isSyncEnabled ? KEYCHAIN_HINT : `Turn on Sync in this app to get it. ${KEYCHAIN_HINT}`
          }
        />
      );
    case 'unreadable':
      return (
        <Notice tone="danger" title={UNREADABLE_SECRET_TEXT} hint="Nothing was deleted.">
          <Button label="Try again" isCompact onPress={() => loadSecretState(entry.id)} />
        </Notice>
      );
  }
}

function CurrentAndNextCode(props: {
  entryId: string;
  getCode: (timeStep: number) => string;
}): ReactNode {
  const { entryId, getCode } = props;
  const { contentWidth, fontScale, isLargeText } = useTheme();
  const timeStep = useTimeStep();
  const copiedTimeStep = useCopiedTimeStep(entryId);
  const copyCode = useAppStore('copy', (state) => state.copyCode);
  const code = getCode(timeStep);
  const nextCode = getCode(timeStep + 1);
  const codeWidth = Math.min(contentWidth - 2 * SCREEN_MARGIN, MAX_FORM_WIDTH) - 2 * CARD_PADDING;

  return (
    <View style={styles.codes}>
      <View accessible role="group" aria-label={spellCharacters(code)} style={styles.centered}>
        <CodeText
          code={code}
          fontSize={Math.min(
            CODE_FONT_SIZE * Math.min(fontScale, 1.5),
            codeWidth / CODE_WIDTH_RATIO,
          )}
          color={copiedTimeStep === timeStep ? 'success' : 'text'}
        />
      </View>
      <View style={styles.countdown}>
        <CountdownRing size={isLargeText ? 52 : 36} />
        <Touchable
          label={`Copy next code, ${spellCharacters(nextCode)}`}
          style={styles.nextCode}
          onPress={() => copyCode(entryId, timeStep + 1)}
        >
          <Text
            variant="callout"
            color={copiedTimeStep === timeStep + 1 ? 'success' : 'secondaryText'}
            maxFontScale={1.8}
            style={styles.digits}
          >
            Next {formatCode(nextCode)}
          </Text>
        </Touchable>
      </View>
      <Button label="Copy code" variant="secondary" icon={Copy} onPress={() => copyCode(entryId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: CARD_PADDING, paddingTop: 22 },
  centered: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: 10 },
  account: { alignSelf: 'stretch' },
  codes: { gap: 2 },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginBottom: 8,
  },
  nextCode: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  digits: { fontVariant: ['tabular-nums'] },
});
