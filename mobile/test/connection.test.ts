import { onlineManager } from '@tanstack/react-query';
import { send } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { createTransport } from '@/services/transport';

jest.mock('@/services/transport');

async function isOnlineAfterLosing(...lost) {
  jest.useFakeTimers();
  createTransport.mockReturnValue(async (call) => {
    if (lost.includes(call)) throw new ApiError('offline');
  });
  await expect(send('getToday', {})).rejects.toThrow('offline');
  await jest.advanceTimersByTimeAsync(0);
  return onlineManager.isOnline();
}

test('one lost request does not take the app offline, and a silent server does', async () => {
  expect(await isOnlineAfterLosing('getToday')).toBe(true);
  expect(await isOnlineAfterLosing('getToday', 'getHealth')).toBe(false);
});
