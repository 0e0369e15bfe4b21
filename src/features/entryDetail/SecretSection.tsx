import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../../core/entry';
import { formatOtpauthUri } from '../../core/otpauthUri';
import { formatSecret } from '../../core/secret';
import type { SecretState } from '../../stores/secretsStore';
import { useStoreContext } from '../../stores/storeContext';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { QrCode } from '../../ui/QrCode';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MONOSPACE_FONT } from '../../ui/tokens';
import { useObservable } from '../../ui/useObservable';
import { spellCharacters } from '../entryText';
import { useAuthenticatedSecret } from './useAuthenticatedSecret';

const MASKED_SECRET = '•••• •••• •••• ••••';

interface SecretSectionProps {
  entry: Entry;
  secretState: SecretState;
  /** Called with the section's vertical offset when it shows more, which can be off screen. */
  onExpand: (offset: number) => void;
}

/** The secret and the transfer QR code, both behind one fresh authentication. */
export function SecretSection({ entry, secretState, onExpand }: SecretSectionProps): ReactNode {
  const isCaptured = useObservable(useStoreContext().services.display.isCaptured);
  const { secret, unlockSecret } = useAuthenticatedSecret(entry.id, secretState);
  const [isRevealed, setIsRevealed] = useState(false);
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const lockIcon = secret === null && <Icon icon={Lock} color="secondaryText" size={16} />;
  const visibleSecret = isCaptured ? null : secret;
  const isSecretShown = secret !== null && isRevealed;
  const isTransferShown = secret !== null && isTransferOpen;

  function unlockSection(): Promise<boolean> {
    // Sync can replace a secret while it is shown, and the new one starts masked.
    setIsRevealed(false);
    setIsTransferOpen(false);
    return unlockSecret();
  }

  async function toggleTransfer(): Promise<void> {
    if (secret !== null || (await unlockSection())) setIsTransferOpen(!isTransferShown);
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => {
        if (secret !== null) onExpand(nativeEvent.layout.y);
      }}
    >
      {isCaptured && (isSecretShown || isTransferShown) && (
        <Notice
          tone="warning"
          icon={EyeOff}
          title="Hidden while the screen is recorded or mirrored"
        />
      )}
      <Section>
        <View>
          <Row
            label="Secret"
            value={secret === null ? 'Show' : isRevealed ? 'Hide' : 'Reveal'}
            valueColor="accent"
            accessory={lockIcon}
            onPress={secret === null ? unlockSection : () => setIsRevealed(!isRevealed)}
          />
          {secret !== null && <SecretText secret={isRevealed ? visibleSecret : null} />}
        </View>
        <View>
          <Row
            label="Transfer QR code"
            value={isTransferShown ? 'Hide' : 'Show'}
            valueColor="accent"
            accessory={lockIcon}
            onPress={toggleTransfer}
          />
          {isTransferOpen && visibleSecret !== null && (
            <View style={styles.transfer}>
              <QrCode
                text={formatOtpauthUri({ ...entry, secret: visibleSecret })}
                label={`QR code of ${entry.name}`}
                size={232}
              />
              <Text variant="caption" color="secondaryText" isCentered>
                Scan this with another authenticator. Anyone who sees it can create your codes.
              </Text>
            </View>
          )}
        </View>
      </Section>
    </View>
  );
}

/** Shows the mask if `secret` is `null`. It is not selectable, since a copy would not expire. */
function SecretText({ secret }: { secret: string | null }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={secret === null ? 'Secret is masked' : spellCharacters(secret)}
    >
      <Text color={secret === null ? 'secondaryText' : 'text'} style={styles.secret}>
        {secret === null ? MASKED_SECRET : formatSecret(secret)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 16 },
  secret: { fontFamily: MONOSPACE_FONT, paddingHorizontal: 16, paddingBottom: 14 },
  transfer: { alignItems: 'center', gap: 10, paddingHorizontal: 24, paddingBottom: 16 },
});
