import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { FeatureRow } from '../../ui/FeatureRow';
import { ScrollScreen } from '../../ui/ScrollScreen';

export function WrongCodeScreen(): ReactNode {
  return (
    <ScrollScreen>
      <Card style={styles.card}>
        <FeatureRow
          icon={Clock}
          title="Turn on automatic time"
          description="Codes come from this device’s clock, so it has to be exact. In the system settings, open General, then Date & Time, and turn on Set Automatically."
        />
        <FeatureRow
          icon={UserRound}
          title="Check the account"
          description="Each account has its own codes. If you have several at one website, use the entry for the one you are signing in to."
        />
        <FeatureRow
          icon={RefreshCw}
          title="Was it set up again?"
          description="Setting up two-step verification again replaces the secret. Sign in with a recovery code, then add the website’s new QR code here."
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: 22, padding: 16, paddingVertical: 20 } });
