import { systemEvents } from '../../modules/apple-services';
import type { SystemEvent } from '../../modules/apple-services/specs/SystemEvents.nitro';
import type { Unsubscribe } from '../services/subscription';

export function subscribeToSystemEvent(event: SystemEvent, listener: () => void): Unsubscribe {
  const listenerId = systemEvents.addListener(event, listener);
  return () => systemEvents.removeListener(listenerId);
}
