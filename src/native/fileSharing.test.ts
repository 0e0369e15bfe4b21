import { Share, type View } from 'react-native';

import { files } from '../../modules/apple-services';
import { createFileSharing } from './fileSharing';

jest.mock('../../modules/apple-services', () => ({
  files: {
    writeTemporaryFile: jest.fn(),
    deleteTemporaryFiles: jest.fn(),
    deleteInboxCopy: jest.fn(),
  },
}));
jest.mock('./anchor', () => ({ getAnchorTag: () => 42 }));

const FILE_URL = 'file:///tmp/Exports/codes.csv';
const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
const fileSharing = createFileSharing();

test('shares the file URL from the anchor', async () => {
  await fileSharing.shareFile(FILE_URL, {} as View);

  expect(share).toHaveBeenLastCalledWith(
    { url: FILE_URL },
    expect.objectContaining({ anchor: 42 }),
  );
});

test('does not offer to copy the file to the clipboard', async () => {
  await fileSharing.shareFile(FILE_URL, null);

  expect(share.mock.lastCall?.[1]?.excludedActivityTypes).toEqual([
    'com.apple.UIKit.activity.CopyToPasteboard',
  ]);
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
] as const)('maps %s to %s', async (action, expected) => {
  share.mockResolvedValueOnce({ action });

  await expect(fileSharing.shareFile(FILE_URL, null)).resolves.toBe(expected);
});

test('passes the name and contents of a temporary file to the module', async () => {
  await fileSharing.writeTemporaryFile('codes.csv', 'name,issuer');

  expect(files.writeTemporaryFile).toHaveBeenCalledWith('codes.csv', 'name,issuer');
});

test('rejects if the temporary files cannot be deleted', async () => {
  jest.mocked(files.deleteTemporaryFiles).mockRejectedValue(new Error('No permission'));

  await expect(fileSharing.deleteTemporaryFiles()).rejects.toThrow('No permission');
});

test('passes the URL of an opened file to the module', async () => {
  await fileSharing.deleteInboxCopy(FILE_URL);

  expect(files.deleteInboxCopy).toHaveBeenCalledWith(FILE_URL);
});
