import { requestVisual } from '@/lib/paintings';

const request = { area: 'career' as const, bandLabels: ['Few signs of burn-out'] };
const visual = { visualUrl: '/visuals/0123456789abcdef.webp', isAiGenerated: true };

beforeEach(() => jest.useFakeTimers());

test('a 202 response is polled again after its Retry-After', async () => {
  const api = jest
    .fn()
    .mockResolvedValueOnce({ status: 202, data: {}, retryAfterSeconds: 7 })
    .mockResolvedValueOnce({ status: 200, data: visual });
  const pendingVisual = requestVisual(api, request);

  await jest.advanceTimersByTimeAsync(6999);
  expect(api).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  await expect(pendingVisual).resolves.toEqual(visual);
});

test('a visualUrl outside /visuals is rejected', async () => {
  const api = jest.fn().mockResolvedValue({ status: 200, data: { ...visual, visualUrl: '/account' } });
  await expect(requestVisual(api, request)).rejects.toThrow('visualUrl');
});
