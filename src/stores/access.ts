import type { EntitlementState } from './entitlementStore';

/** Returns whether the user may see and copy codes. */
export function selectHasAccess({ access }: EntitlementState): boolean {
  return access === 'trial' || access === 'purchased';
}
