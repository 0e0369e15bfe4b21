import type { Clock } from '../../src/services/clock';
import { createDataStores, type DataStores } from '../../src/stores/dataStores';
import { createLockStore, type LockStore } from '../../src/stores/lockStore';
import { createUnsettledPromise } from '../fakes/appProcess';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Scheduler } from './scheduler';

/** One launch of the data layer: the real stores, repositories and SQL, without screens. */
export interface AppLaunch extends DataStores {
  lock: LockStore;
  getActiveTimerCount: () => number;
}

/** Returns `service` with the response of each asynchronous method under `scheduler`'s control. */
function delayResponses<Service extends object>(
  service: Service,
  scheduler: Scheduler,
  { appProcess }: FakeServices,
): Service {
  const members = Object.entries(service).map(([name, member]) => {
    if (typeof member !== 'function') return [name, member];
    const callMember = (...parameters: unknown[]): unknown => {
      const result = member(...parameters);
      if (!(result instanceof Promise)) return result;
      return scheduler
        .delayResponse(result)
        .finally(() => (appProcess.isRunning() ? undefined : createUnsettledPromise()));
    };
    return [name, callMember];
  });
  return Object.fromEntries(members);
}

export function launchDataLayer(services: FakeServices, scheduler: Scheduler): AppLaunch {
  const timerCancellations = new Set<() => void>();
  const clock: Clock = {
    getTime: () => scheduler.getTime() + services.device.state.clockOffsetMs,
    startTimer(callback, delayMs) {
      const cancelScheduledTimer = scheduler.startTimer(() => {
        cancelTimer();
        if (services.appProcess.isRunning()) callback();
      }, delayMs);
      function cancelTimer(): void {
        cancelScheduledTimer();
        timerCancellations.delete(cancelTimer);
      }
      timerCancellations.add(cancelTimer);
      return cancelTimer;
    },
  };

  const lock = createLockStore(services);
  const stores = createDataStores(
    {
      ...services,
      clock,
      keychain: delayResponses(services.keychain, scheduler, services),
      database: delayResponses(services.database, scheduler, services),
      cloudDatabase: delayResponses(services.cloudDatabase, scheduler, services),
    },
    lock,
  );
  lock.getState().observeLifecycle();
  return { ...stores, lock, getActiveTimerCount: () => timerCancellations.size };
}
