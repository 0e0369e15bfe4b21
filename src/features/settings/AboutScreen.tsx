import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreContext } from '../../stores/storeContext';
import { AppIcon } from '../../ui/AppIcon';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactNode {
  const { appVersion } = useStoreContext().services.deviceInfo;
  return (
    <ScrollScreen>
      <View style={styles.header}>
        <Message
          illustration={<AppIcon size={88} hasGlow />}
          title="Authenticator"
          message={`Version ${appVersion}`}
        />
      </View>
      <Section title="Privacy">
        <View style={styles.paragraphs}>
          <Text variant="headline">No data is collected.</Text>
          <Text variant="callout" color="secondaryText">
            There is no account, no analytics and no tracking. Your secrets stay in the keychain.
            The app connects only to your own iCloud, for sync, and to the App Store.
          </Text>
        </View>
      </Section>
      <Section title="Credits">
        <View style={styles.paragraphs}>
          <Text variant="callout" color="secondaryText">
            Service logos are from Simple Icons (simpleicons.org, CC0 1.0) and Font Awesome Free by
            Fonticons, Inc. (fontawesome.com, CC BY 4.0, creativecommons.org/licenses/by/4.0),
            recolored for this app. They are trademarks of their owners, who do not endorse it.
          </Text>
          <Text variant="callout" color="secondaryText">
            Interface icons are from Lucide (lucide.dev, ISC License).
          </Text>
        </View>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 20, paddingBottom: 8 },
  paragraphs: { gap: 6, padding: 16 },
});
