import {currentPosition} from './location';
import {device} from '../../../spec/support/device';

afterEach(() => jest.useRealTimers());

test('gives the position', async () => {
  device.setLocation({lat: 26.9, lng: 75.8});
  expect(await currentPosition()).toEqual({lat: 26.9, lng: 75.8});
});

test.each(['refused', 'failing'])('is null when location is %s', async location => {
  device.setLocation(location);
  expect(await currentPosition()).toBeNull();
});

test('gives up after ten seconds', async () => {
  jest.useFakeTimers();
  device.setLocation('silent');
  const answered = jest.fn();
  void currentPosition().then(answered);
  await jest.advanceTimersByTimeAsync(9999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith(null);
});
