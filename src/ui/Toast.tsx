import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';

const BOTTOM_MARGIN = 16;

interface ToastProps {
  message: { text: string } | null;
  bottomInset: number;
}

export function Toast({ message, bottomInset }: ToastProps): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  if (message === null) return null;
  return (
    <FadeIn style={[styles.toast, { bottom: bottomInset + BOTTOM_MARGIN }]}>
      <Icon icon={CircleCheck} color="background" size={19} />
      <Text variant="label" color="background" style={styles.text}>
        {message.text}
      </Text>
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '90%',
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 20,
    borderRadius: 40,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
