import { type AppProcess, createUnsettledPromise } from './appProcess';

export interface Fault {
  /** `hang` never settles the call. `terminate` also ends the app's process. */
  type: 'fail' | 'hang' | 'terminate';
  /** How many steps of the call take effect before the fault. The default is 0. */
  completedStepCount?: number;
}

/** Observes the calls of one service and injects faults into them. */
export interface CallMonitor<Call extends { method: string }> {
  /** Counts the calls of `method`, or of every method, since the launch or `resetCounts`. */
  getCount: (method?: Call['method']) => number;
  resetCounts: () => void;
  /** `interceptor` receives every later call as it starts, and returns its fault or `null`. */
  intercept: (interceptor: ((call: Call) => Fault | null) | null) => void;
  /** Fails every later call that `predicate` accepts, until `intercept(null)`. */
  failWhen: (predicate: (call: Call) => boolean) => void;
  /** Fails the next call of `method`, or of any method, once. */
  failNext: (method?: Call['method']) => void;
}

interface CallImplementation<Value> {
  /** The steps before `finalStep`, for a call that is not atomic. */
  leadingSteps?: (() => void)[];
  finalStep: () => Value;
  /** Returns or throws the result of a `fail` fault. */
  fail: () => Value;
}

type RunCall<Call> = <Value>(
  call: Call,
  implementation: CallImplementation<Value>,
) => Value | Promise<never>;

export function createCallMonitor<Call extends { method: string }>(
  appProcess: AppProcess,
): { calls: CallMonitor<Call>; runCall: RunCall<Call> } {
  const counts = new Map<string, number>();
  const nextFailures: (Call['method'] | undefined)[] = [];
  let interceptor: ((call: Call) => Fault | null) | null = null;

  function takeFault(call: Call): Fault | null {
    const fault = interceptor?.(call) ?? null;
    const index = nextFailures.findIndex((method) => (method ?? call.method) === call.method);
    if (index === -1) return fault;
    nextFailures.splice(index, 1);
    return { type: 'fail' };
  }

  const runCall: RunCall<Call> = (call, { leadingSteps = [], finalStep, fail }) => {
    if (!appProcess.isRunning()) return createUnsettledPromise();
    counts.set(call.method, (counts.get(call.method) ?? 0) + 1);
    const fault = takeFault(call);
    if (fault === null) {
      for (const step of leadingSteps) step();
      return finalStep();
    }
    for (const step of [...leadingSteps, finalStep].slice(0, fault.completedStepCount ?? 0)) step();
    if (fault.type === 'terminate') appProcess.terminate();
    return fault.type === 'fail' ? fail() : createUnsettledPromise();
  };

  return {
    runCall,
    calls: {
      getCount: (method) =>
        method === undefined
          ? [...counts.values()].reduce((sum, count) => sum + count, 0)
          : (counts.get(method) ?? 0),
      resetCounts: () => counts.clear(),
      intercept(newInterceptor) {
        interceptor = newInterceptor;
      },
      failWhen(predicate) {
        interceptor = (call) => (predicate(call) ? { type: 'fail' } : null);
      },
      failNext(method) {
        nextFailures.push(method);
      },
    },
  };
}
