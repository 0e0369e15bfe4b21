import { device } from '../../modules/apple-services';
import { createHaptics } from './haptics';

jest.mock('../../modules/apple-services', () => ({ device: { playFeedback: jest.fn() } }));

test('passes the feedback type to the module', () => {
  createHaptics().playFeedback('impact');

  expect(device.playFeedback).toHaveBeenCalledWith('impact');
});
