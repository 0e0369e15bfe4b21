import type { ReactNode } from 'react';

import { Notice } from '../ui/Notice';

export function SaveFailedNotice(): ReactNode {
  return (
    <Notice
      tone="danger"
      title="Couldn’t save this entry"
      hint="What you entered is still here. Try saving again."
    />
  );
}
