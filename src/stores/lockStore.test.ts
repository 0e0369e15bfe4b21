import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { createLockStore, onUnlock } from './lockStore';

/** Starts a store whose prompts stay open until they are answered. */
function startLock(services: FakeServices = createFakeServices()) {
  const { prompt } = services.deviceAuthentication;
  const store = createLockStore(services);
  prompt.hold();
  store.getState().observeLifecycle();
  return { ...services, prompt, store };
}

async function startUnlocked() {
  const launch = startLock();
  launch.prompt.answer('succeeded');
  await flushPromises();
  return launch;
}

describe('unlocking', () => {
  test('moves from locked through authenticating to unlocked', async () => {
    const store = createLockStore(createFakeServices());
    const statuses = new Set([store.getState().status]);
    store.subscribe(({ status }) => statuses.add(status));

    await store.getState().unlock();

    expect([...statuses]).toEqual(['locked', 'authenticating', 'unlocked']);
  });

  test('does not prompt during a launch in the background until the app is active', () => {
    const services = createFakeServices();
    services.appLifecycle.moveToBackground();
    const { appLifecycle, prompt } = startLock(services);
    expect(prompt.requests).toHaveLength(0);

    appLifecycle.moveToForeground();

    expect(prompt.requests).toHaveLength(1);
  });

  test('has one request in flight', () => {
    const { prompt, store } = startLock();

    void store.getState().unlock();

    expect(prompt.requests).toHaveLength(1);
  });

  test('treats a rejected prompt as a failure', async () => {
    const services = createFakeServices();
    services.deviceAuthentication.authenticate = () =>
      Promise.reject(new Error('Injected failure'));
    const store = createLockStore(services);

    await store.getState().unlock();

    expect(store.getState()).toMatchObject({ status: 'locked', failure: 'failed' });
  });

  test('ignores a success that arrives after a move to the background', async () => {
    const { appLifecycle, prompt, store } = startLock();

    prompt.answer('succeeded');
    appLifecycle.moveToBackground();
    await flushPromises();

    expect(store.getState().status).toBe('locked');
  });

  test('keeps the new prompt when the one from before the background settles', async () => {
    const { appLifecycle, store } = startLock();

    appLifecycle.moveToBackground();
    appLifecycle.moveToForeground();
    await flushPromises();

    expect(store.getState()).toMatchObject({ status: 'authenticating', failure: null });
  });

  test('calls an onUnlock listener once per unlock, each with its own signal', async () => {
    const store = createLockStore(createFakeServices());
    const signals: AbortSignal[] = [];
    onUnlock(store, (signal) => signals.push(signal));

    await store.getState().unlock();
    store.getState().lock();
    await store.getState().unlock();

    expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
  });
});

describe('a manual lock', () => {
  test('does not prompt after an interruption', async () => {
    const { appLifecycle, prompt, store } = await startUnlocked();
    store.getState().lock();

    const endInterruption = appLifecycle.beginInterruption();
    endInterruption();

    expect(prompt.requests).toHaveLength(1);
  });

  test('prompts after a return from the background', async () => {
    const { appLifecycle, prompt, store } = await startUnlocked();
    store.getState().lock();

    appLifecycle.moveToBackground();
    appLifecycle.moveToForeground();

    expect(prompt.requests).toHaveLength(2);
  });
});

describe('reauthenticate', () => {
  test('resolves false and stays unlocked if the prompt fails', async () => {
    const { prompt, store } = await startUnlocked();
    prompt.setAutomaticAnswer('failed');

    await expect(store.getState().reauthenticate('Export')).resolves.toBe(false);

    expect(store.getState().status).toBe('unlocked');
  });

  test('resolves false while another prompt is open', async () => {
    const { store } = await startUnlocked();
    void store.getState().reauthenticate('Export');

    await expect(store.getState().reauthenticate('Export')).resolves.toBe(false);
  });

  test('resolves false and closes the prompt if the app locks', async () => {
    const { prompt, store } = await startUnlocked();
    const result = store.getState().reauthenticate('Export');

    store.getState().lock();

    await expect(result).resolves.toBe(false);
    expect(prompt.openRequest.getValue()).toBeNull();
  });

  test('resolves false while locked', async () => {
    const store = createLockStore(createFakeServices());

    await expect(store.getState().reauthenticate('Export')).resolves.toBe(false);
  });

  test('locks if the passcode was removed', async () => {
    const { deviceAuthentication, store } = await startUnlocked();
    deviceAuthentication.setPasscodeSet(false);

    await store.getState().reauthenticate('Export');

    expect(store.getState()).toMatchObject({ status: 'locked', failure: 'passcodeNotSet' });
  });
});
