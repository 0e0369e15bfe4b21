import type { Observable } from './subscription';

export interface Network {
  /** `true` until the system reports that there is no connection. */
  isConnected: Observable<boolean>;
}
