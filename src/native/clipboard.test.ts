import { device } from '../../modules/apple-services';
import { createClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: async () => 'pasted text' }));
jest.mock('../../modules/apple-services', () => ({ device: { writeExpiringText: jest.fn() } }));

test('writes through the module, with the expiry', async () => {
  await createClipboard().writeExpiringText('287082', 60);

  expect(device.writeExpiringText).toHaveBeenCalledWith('287082', 60);
});

test('reads through the clipboard library', async () => {
  await expect(createClipboard().readText()).resolves.toBe('pasted text');
});
