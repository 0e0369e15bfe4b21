import { getRemainingSeconds, getTimeStep } from '../core/totp';
import { useAppStore } from '../stores/storeContext';

/** Re-renders the calling component once per period. */
export function useTimeStep(): number {
  return useAppStore('countdown', ({ unixSeconds }) => getTimeStep(unixSeconds));
}

/** Re-renders the calling component every second. */
export function useRemainingSeconds(): number {
  return useAppStore('countdown', ({ unixSeconds }) => getRemainingSeconds(unixSeconds));
}

/** Returns the time step of the code of `entryId` that was just copied, if any. */
export function useCopiedTimeStep(entryId: string): number | null {
  return useAppStore('copy', ({ copiedCode }) =>
    copiedCode?.entryId === entryId ? copiedCode.timeStep : null,
  );
}
