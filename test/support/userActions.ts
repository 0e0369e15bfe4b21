import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { DAY_MS, SECOND_MS } from '../../src/core/time';
import type { KeyCommand } from '../../src/services/userInput';
import type { AuthenticationAnswer } from '../fakes/deviceAuthentication';
import { deleteRemoteEntry, listCloudEntries } from '../fakes/seeding';
import { advanceTime, performAction, type RunningApp } from './launchApp';
import { getButton, getRow } from './screenQueries';

export function pressElement(element: ReactTestInstance): Promise<void> {
  return performAction(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(getButton(name));
}

export function selectTab(name: 'Codes' | 'Settings' | 'Scan' | 'Manual'): Promise<void> {
  return pressElement(screen.getByLabelText(name));
}

/** Replaces the text of a field in one change, as a paste does. */
export function enterText(label: string, text: string): Promise<void> {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressReturn(label: string): Promise<void> {
  return performAction(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

export function setSwitch(name: string, isOn: boolean): Promise<void> {
  return performAction(() => fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn));
}

export function chooseDialogAction({ dialogs }: RunningApp, label: string): Promise<void> {
  return performAction(() => dialogs.chooseAction(label));
}

/** Runs one of the VoiceOver actions of a row. */
export function runRowAction(name: string, actionName: string): Promise<void> {
  const event = { nativeEvent: { actionName } };
  return performAction(() => fireEvent(getRow(name), 'accessibilityAction', event));
}

export function openDetail(name: string): Promise<void> {
  return pressButton(new RegExp(`^Details of ${name}`));
}

export async function openManualForm(): Promise<void> {
  await pressButton('Add Entry');
  await selectTab('Manual');
}

export async function fillManualForm(name: string, secret: string): Promise<void> {
  await openManualForm();
  await enterText('Name', name);
  await enterText('Secret', secret);
}

export async function addEntry(name: string, secret: string): Promise<void> {
  await fillManualForm(name, secret);
  await pressButton('Save');
}

export async function scanCodes({ qrScanner }: RunningApp, ...texts: string[]): Promise<void> {
  await pressButton('Add Entry');
  await performAction(() => qrScanner.showCodes(...texts));
}

export async function openSettingsRow(name: string | RegExp): Promise<void> {
  await selectTab('Settings');
  await pressButton(name);
}

/** Moves the app to the background and back, which prompts again. */
export async function leaveAndReturn({ appLifecycle }: RunningApp): Promise<void> {
  await performAction(appLifecycle.moveToBackground);
  await performAction(appLifecycle.moveToForeground);
}

/** Moves the wall clock and waits for the next tick. */
export async function shiftClock({ clock }: RunningApp, deltaMs: number): Promise<void> {
  clock.shiftTime(deltaMs);
  await advanceTime(SECOND_MS);
}

export function expireTrial(app: RunningApp): Promise<void> {
  return shiftClock(app, 7 * DAY_MS);
}

export function deleteOnOtherDevice({ device }: RunningApp, name: string): Promise<void> {
  const record = listCloudEntries(device).find((entry) => entry.name === name);
  if (record === undefined) throw new Error(`Expected a cloud record with name "${name}"`);
  return performAction(() => deleteRemoteEntry(device, record.id));
}

export function answerPrompt(app: RunningApp, answer: AuthenticationAnswer): Promise<void> {
  return performAction(() => app.deviceAuthentication.prompt.answer(answer));
}

export function sendKeyCommand({ userInput }: RunningApp, command: KeyCommand): Promise<void> {
  return performAction(() => userInput.sendKeyCommand(command));
}

export function openLink({ links }: RunningApp, url: string): Promise<void> {
  return performAction(() => links.openUrl(url));
}

export function longPressRow(name: string): Promise<void> {
  return performAction(() => fireEvent(getRow(name), 'longPress'));
}

export async function deleteEntry(app: RunningApp, name: string): Promise<void> {
  await runRowAction(name, 'delete');
  await chooseDialogAction(app, 'Delete');
}

export async function revealSecret(): Promise<void> {
  await pressButton('Secret, Show');
  await pressButton('Secret, Reveal');
}

export async function turnSyncOff(app: RunningApp): Promise<void> {
  await selectTab('Settings');
  await setSwitch('Sync', false);
  await chooseDialogAction(app, 'Turn Off');
}
