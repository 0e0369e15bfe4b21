import { ActionSheetIOS, Alert, type View } from 'react-native';

import { presentation } from '../../modules/apple-services';
import { createDialogs } from './dialogs';

jest.mock('../../modules/apple-services', () => ({
  presentation: { dismissSystemPresentations: jest.fn() },
}));
jest.mock('./anchor', () => ({ getAnchorTag: () => 42 }));

const REQUEST = {
  title: 'Shop',
  message: 'ann@example.com',
  actions: [
    { id: 'rename', label: 'Rename' },
    { id: 'delete', label: 'Delete', isDestructive: true },
  ],
  cancelLabel: 'Cancel',
};
const showAlert = jest.spyOn(Alert, 'alert').mockReturnValue();
const showActionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReturnValue();
const dialogs = createDialogs();

test('shows an alert with a style for each button', () => {
  void dialogs.showAlert(REQUEST);

  expect(showAlert).toHaveBeenLastCalledWith('Shop', 'ann@example.com', [
    expect.objectContaining({ text: 'Cancel', style: 'cancel' }),
    expect.objectContaining({ text: 'Rename', style: 'default' }),
    expect.objectContaining({ text: 'Delete', style: 'destructive' }),
  ]);
});

test.each([
  ['Delete', 'delete'],
  ['Cancel', null],
])('resolves the alert button %s to %s', async (label, expected) => {
  const result = dialogs.showAlert(REQUEST);

  showAlert.mock.lastCall?.[2]?.find((button) => button.text === label)?.onPress?.();

  await expect(result).resolves.toBe(expected);
});

test('shows an anchored action sheet that ends with the cancel button', () => {
  void dialogs.showActionSheet(REQUEST, {} as View);

  expect(showActionSheet.mock.lastCall?.[0]).toEqual({
    title: 'Shop',
    message: 'ann@example.com',
    options: ['Rename', 'Delete', 'Cancel'],
    cancelButtonIndex: 2,
    destructiveButtonIndex: [1],
    anchor: 42,
  });
});

test.each([
  [0, 'rename'],
  [2, null],
])('resolves the action sheet button at index %i to %s', async (buttonIndex, expected) => {
  const result = dialogs.showActionSheet(REQUEST, null);

  showActionSheet.mock.lastCall?.[1](buttonIndex);

  await expect(result).resolves.toBe(expected);
});

test('dismisses through the module', () => {
  dialogs.dismissAll();

  expect(presentation.dismissSystemPresentations).toHaveBeenCalledTimes(1);
});
