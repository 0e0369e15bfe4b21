import { type ReactElement, useState } from 'react';

import { DAY_MS, SECOND_MS } from '../src/core/time';
import { useObservable } from '../src/ui/useObservable';
import type { FakeServices } from '../test/fakes/createFakeServices';
import { DEFAULT_ACCOUNT_ID } from '../test/fakes/deviceState';
import { generateEntry } from '../test/fakes/sampleEntries';
import { SCENARIO_NAMES } from '../test/fakes/scenarios';
import { addRemoteEntries, deleteRemoteEntry, listCloudEntries } from '../test/fakes/seeding';
import { setPromptResults } from './createPreviewServices';
import { discardDevice } from './deviceStorage';
import {
  getPromptResult,
  type PreviewOptions,
  PROMPT_RESULTS,
  PURCHASE_RESULTS,
  readOptions,
  writeOptions,
} from './previewOptions';
import { QrTextForm } from './QrTextForm';

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, values, initialValue, onChange } = props;
  return (
    <label>
      {label}
      <select
        defaultValue={initialValue}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

function replaceDevice(scenario: PreviewOptions['scenario']): void {
  discardDevice();
  writeOptions({ scenario, entries: undefined });
  location.reload();
}

export function Panel({ services }: { services: FakeServices }): ReactElement {
  const { appLifecycle, clock, cloudDatabase, device, network, qrScanner } = services;
  const [options] = useState(readOptions);
  const isInBackground = useObservable(appLifecycle.status) === 'background';
  const isConnected = useObservable(network.isConnected);

  function changeResult(changes: PreviewOptions): void {
    writeOptions(changes);
    setPromptResults(services, readOptions());
  }

  function shiftTime(deltaMs: number): void {
    clock.shiftTime(deltaMs);
    clock.fireTimers();
  }

  function addRemotely(): void {
    const recordCount = device.iCloud.server.listRecords(DEFAULT_ACCOUNT_ID).length;
    void addRemoteEntries(device, [generateEntry(recordCount)]);
  }

  function deleteRemotely(): void {
    const record = listCloudEntries(device).at(-1);
    if (record !== undefined) void deleteRemoteEntry(device, record.id);
  }

  return (
    <>
      <h1>Simulated device</h1>
      <p>
        The app is real. Face ID, the keychain, iCloud, the camera and the App Store are simulated,
        and secrets are stored unencrypted in this tab.
      </p>
      <Select
        label="Scenario"
        values={['freshInstall', ...SCENARIO_NAMES]}
        initialValue={options.scenario ?? 'freshInstall'}
        onChange={(name) => replaceDevice(name === 'freshInstall' ? undefined : name)}
      />
      <Select
        label="Prompt result"
        values={PROMPT_RESULTS}
        initialValue={getPromptResult(options)}
        onChange={(prompt) => changeResult({ prompt })}
      />
      <Select
        label="Purchase result"
        values={PURCHASE_RESULTS}
        initialValue={options.purchase ?? 'hold'}
        onChange={(purchase) => changeResult({ purchase })}
      />
      <QrTextForm label="Camera sees" submitLabel="Show" onSubmit={qrScanner.showCodes} />
      <div className="buttons">
        <label>
          <input
            type="checkbox"
            checked={!isConnected}
            onChange={({ target }) => network.setConnected(!target.checked)}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={device.state.iCloudAccountId === null}
            onChange={({ target }) =>
              cloudDatabase.setAccount(target.checked ? null : DEFAULT_ACCOUNT_ID)
            }
          />
          Signed out
        </label>
        <button onClick={addRemotely}>Remote addition</button>
        <button onClick={deleteRemotely}>Remote deletion</button>
        <button onClick={() => shiftTime(10 * SECOND_MS)}>Clock +10 s</button>
        <button onClick={() => shiftTime(DAY_MS)}>Clock +1 day</button>
        <button onClick={() => shiftTime(Date.now() - clock.getTime())}>Reset clock</button>
        <button
          onClick={isInBackground ? appLifecycle.moveToForeground : appLifecycle.moveToBackground}
        >
          {isInBackground ? 'Foreground' : 'Background'}
        </button>
        <button onClick={() => location.reload()}>Relaunch</button>
        <button onClick={() => replaceDevice(undefined)}>Erase</button>
      </div>
      <p>Alt with F, N, L or comma sends the menu commands.</p>
    </>
  );
}
