import { findNodeHandle, type View } from 'react-native';

import { getAnchorTag } from './anchor';

jest.mock('react-native', () => ({ findNodeHandle: jest.fn() }));

test('returns the tag of a mounted view', () => {
  jest.mocked(findNodeHandle).mockReturnValue(42);

  expect(getAnchorTag({} as View)).toBe(42);
});

test('returns undefined, not null, without a view', () => {
  jest.mocked(findNodeHandle).mockReturnValue(null);

  expect(getAnchorTag(null)).toBeUndefined();
});
