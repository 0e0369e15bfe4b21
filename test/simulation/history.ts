export const INVARIANTS = {
  1: 'a saved secret stays on its device until a user deletes its entry',
  2: 'an entry shows codes only from a value stored under its own id',
  3: 'the syncing devices of an account converge on the same records and secrets',
  4: '"Up to date" is true',
  5: 'nothing is written to iCloud without consent',
  6: 'a tombstone is final',
};

export type Invariant = keyof typeof INVARIANTS;

export interface Violation {
  invariant: Invariant;
  message: string;
}

/** What happened in one run, as seen from outside the app. */
export class History {
  readonly violations: Violation[] = [];
  /** In order of creation, each id with the values that are legitimately stored under it. */
  readonly secretsById = new Map<string, string[]>();
  /** The ids that a user asked to delete, whether or not the request succeeded. */
  readonly deletedIds = new Set<string>();
  /** A synchronizable item was replaced, or moved to another account, from outside the app. */
  hasForeignKeychainWrite = false;
  hasDelayedKeychain = false;
  private lastSerialNumber = 0;

  /** Returns `true` if a synchronizable item may have changed without an event for the app. */
  hasSilentKeychainChange(): boolean {
    return this.hasForeignKeychainWrite || (this.hasDelayedKeychain && this.deletedIds.size > 0);
  }

  takeSerialNumber(): number {
    this.lastSerialNumber += 1;
    return this.lastSerialNumber;
  }

  check(invariant: Invariant, isSatisfied: boolean, message: string): void {
    if (!isSatisfied) this.violations.push({ invariant, message });
  }

  /** Returns `true` if a user deleted `id`, or a later entry that a conflict moved `secret` to. */
  isDiscarded(id: string, secret: string): boolean {
    const ids = [...this.secretsById.keys()];
    const copyIds = ids
      .slice(ids.indexOf(id) + 1)
      .filter((laterId) => this.secretsById.get(laterId)?.[0] === secret);
    return [id, ...copyIds].some((candidateId) => this.deletedIds.has(candidateId));
  }

  /** Selects by order of creation, because ids are random and a run must be reproducible. */
  selectId(ids: readonly string[], index: number): string | undefined {
    const sortedIds = [...this.secretsById.keys()].filter((id) => ids.includes(id));
    return sortedIds[index % sortedIds.length];
  }
}
