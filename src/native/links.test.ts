import { Linking } from 'react-native';

import { createLinks } from './links';

const OTPAUTH_URL = 'otpauth://totp/Shop:ann?secret=JBSWY3DPEHPK3PXP';
const addEventListener = Linking.addEventListener as jest.Mock;
const links = createLinks();

test('resolves the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(OTPAUTH_URL);

  await expect(links.getInitialUrl()).resolves.toBe(OTPAUTH_URL);
});

test('passes a later URL to the listener', () => {
  const listener = jest.fn();
  links.onUrl(listener);

  addEventListener.mock.lastCall[1]({ url: OTPAUTH_URL });

  expect(listener).toHaveBeenCalledWith(OTPAUTH_URL);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = links.onUrl(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('opens the system settings', async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
