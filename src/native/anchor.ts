import { findNodeHandle } from 'react-native';

import type { Anchor } from '../services/anchor';

/** Without a tag, React Native centers the popover in the window. */
export function getAnchorTag(anchor: Readonly<Anchor>): number | undefined {
  return findNodeHandle(anchor) ?? undefined;
}
