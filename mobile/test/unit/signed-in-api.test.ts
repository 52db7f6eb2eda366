import type { Tokens } from '@ministry-records/core';
import { expect, test, vi } from 'vitest';
import { ApiError } from '@/services/api/api-error';
import { SignedInApi } from '@/services/api/signed-in-api';
import type { Transport } from '@/services/api/transport';
import { ME, NOW, tokensOf } from './support/fixtures';
import { MemoryDisk, settle } from './support/memory-storage';

const EXPIRED = tokensOf('hana', 'first', NOW - 1000);
const RENEWED = tokensOf('hana', 'second');

function setUp(held = EXPIRED) {
  const disk = new MemoryDisk();
  disk.tokens = held;
  const refresh = vi.fn<(request: unknown) => Promise<Tokens>>().mockResolvedValue(RENEWED);
  const transport = async (name: string, request: unknown, accessToken?: string) => {
    if (name === 'refresh') return refresh(request);
    if (accessToken !== RENEWED.accessToken) throw new ApiError('unauthenticated', 401);
    return ME;
  };
  const onRefreshRefused = vi.fn();
  const api = new SignedInApi(held.accessToken, {
    transport: transport as Transport,
    vault: disk.vault(),
    now: () => NOW,
    alone: (work) => work(),
    onRefreshRefused,
    onForbidden: () => undefined,
  });
  return { disk, api, refresh, onRefreshRefused, getMe: () => api.call('getMe', {}) };
}

test.each([
  ['has expired', EXPIRED],
  ['only the server knows to be bad', tokensOf('hana', 'first')],
])('calls with a token that %s share one refresh', async (_name, held) => {
  const { disk, refresh, getMe } = setUp(held);
  expect(await Promise.all([getMe(), getMe(), getMe()])).toEqual([ME, ME, ME]);
  expect(refresh.mock.calls).toEqual([[{ body: { refreshToken: 'first' } }]]);
  expect(disk.tokens).toEqual(RENEWED);
});

test.each([
  new ApiError('offline'),
  new ApiError('timeout'),
  new ApiError('server_error', 500),
  new ApiError('too_many_requests', 429),
])('a refresh that meets %s signs nobody out', async (error) => {
  const { refresh, onRefreshRefused, getMe } = setUp();
  refresh.mockRejectedValueOnce(error);
  await expect(getMe()).rejects.toBe(error);
  expect(await getMe()).toEqual(ME);
  expect(onRefreshRefused).not.toHaveBeenCalled();
});

test('a keychain that cannot be read or written signs nobody out', async () => {
  const { disk, onRefreshRefused, getMe } = setUp();
  disk.failing = new Set(['read']);
  await expect(getMe()).rejects.toThrow();
  disk.failing = new Set(['write']);
  expect(await getMe()).toEqual(ME);
  expect(onRefreshRefused).not.toHaveBeenCalled();
});

test('a refused refresh ends the sign-in once', async () => {
  const { refresh, onRefreshRefused, getMe } = setUp();
  refresh.mockRejectedValue(new ApiError('refresh_refused', 401));
  await Promise.allSettled([getMe(), getMe()]);
  await expect(getMe()).rejects.toMatchObject({ code: 'session_ended' });
  expect([refresh.mock.calls.length, onRefreshRefused.mock.calls.length]).toEqual([1, 1]);
});

test('a refusal of the old token leaves alone a sign-in that another tab has made since', async () => {
  const { disk, refresh, onRefreshRefused, getMe } = setUp();
  refresh.mockImplementation(async () => {
    disk.tokens = RENEWED;
    throw new ApiError('refresh_refused', 401);
  });
  expect(await getMe()).toEqual(ME);
  expect(onRefreshRefused).not.toHaveBeenCalled();
});

test('tokens that arrive after signing out are not stored', async () => {
  const { disk, api, refresh, getMe } = setUp();
  refresh.mockImplementation(async () => (api.end(), await settle(), RENEWED));
  await expect(getMe()).rejects.toMatchObject({ code: 'session_ended' });
  expect(disk.tokens).toEqual(EXPIRED);
});

test('another user’s tokens, stored by another browser tab, are never used', async () => {
  const { disk, refresh, getMe } = setUp();
  disk.tokens = tokensOf('jisu', 'hers');
  await expect(getMe()).rejects.toMatchObject({ code: 'session_ended' });
  expect(refresh).not.toHaveBeenCalled();
});

test('tokens that another tab has just stored are used, and not traded again', async () => {
  const { disk, refresh, getMe } = setUp();
  disk.tokens = RENEWED;
  expect(await getMe()).toEqual(ME);
  expect(refresh).not.toHaveBeenCalled();
});
