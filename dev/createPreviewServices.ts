import { SECOND_MS } from '../src/core/time';
import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { createFakeDevice, type FakeDevice } from '../test/fakes/device';
import { generateEntries } from '../test/fakes/sampleEntries';
import { injectScenarioFaults, seedScenario } from '../test/fakes/scenarios';
import { seedEntries } from '../test/fakes/seeding';
import { loadDevice, saveDeviceOnUnload } from './deviceStorage';
import { getPromptResult, type PreviewOptions } from './previewOptions';

async function createSeededDevice(options: PreviewOptions): Promise<FakeDevice> {
  const { scenario, entries, time, mac } = options;
  const device = createFakeDevice({
    isMac: mac === 1,
    biometryType: mac === 1 ? 'touchId' : 'faceId',
    frozenTime: time === undefined ? null : time * SECOND_MS,
  });
  if (entries !== undefined) await seedEntries(device, generateEntries(entries));
  if (scenario !== undefined) await seedScenario(device, scenario);
  return device;
}

/** Applies the `prompt` and `purchase` options. */
export function setPromptResults(services: FakeServices, options: PreviewOptions): void {
  const { prompt } = services.deviceAuthentication;
  const promptResult = getPromptResult(options);
  if (promptResult === 'hold') prompt.hold();
  else prompt.setAutomaticAnswer(promptResult);

  const { purchaseSheet, setAvailability } = services.purchases;
  const { purchase = 'hold' } = options;
  const isStoreUnavailable = purchase === 'unreachable' || purchase === 'hanging';
  setAvailability(isStoreUnavailable ? purchase : 'available');
  if (purchase === 'hold' || isStoreUnavailable) purchaseSheet.hold();
  else purchaseSheet.setAutomaticAnswer(purchase);
}

/** Launches on the device of the previous load, or on a new one that `options` seed. */
export async function createPreviewServices(options: PreviewOptions): Promise<FakeServices> {
  const device = loadDevice(options) ?? (await createSeededDevice(options));
  saveDeviceOnUnload(device, options);

  const services = createFakeServices({ device });
  setPromptResults(services, options);
  services.qrScanner.permissionAlert.hold();
  services.keychain.setDelay(options.keychainDelay ?? 0);
  services.display.setWindowMetrics({ fontScale: options.fontScale ?? 1 });
  if (options.scenario !== undefined) injectScenarioFaults(services, options.scenario);
  return services;
}
