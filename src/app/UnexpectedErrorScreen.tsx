import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { IconBadge } from '../ui/IconBadge';
import { MessageScreen } from '../ui/MessageScreen';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <MessageScreen
      illustration={<IconBadge icon={TriangleAlert} tone="danger" />}
      title="Something went wrong"
      message="Your saved entries are not affected."
    >
      <Button label="Back to Codes" onPress={resetErrorBoundary} />
    </MessageScreen>
  );
}
