import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { departmentOfKey, offlineKeys } from '@/services/cache/cache-keys';
import { createPollingNotifier, listenForNews, newsKey } from '@/services/notifier';
import { RecordingNotifier } from '../recording-notifier';

function showOnScreen(queries, queryKey) {
  const queryFn = vi.fn(async () => 'reread');
  const options = { queryKey, queryFn, initialData: 'as before', staleTime: Infinity };
  new QueryObserver(queries, options).subscribe(() => {});
  return queryFn;
}

test.each([null, 'a push token'])(
  'a signal rereads only the news, with token %s',
  async (token) => {
    const queries = new QueryClient();
    const notifier = new RecordingNotifier(token);
    showOnScreen(queries, newsKey('children', 'notifications'));
    const readRoster = showOnScreen(queries, offlineKeys.roster('children', '2027-01-10', 'joy'));
    queries.setQueryData(newsKey('youth', 'notifications'), 'not on screen');
    listenForNews(notifier, queries);
    expect(notifier.calls).toEqual(['register', 'onReceive']);

    notifier.emit();

    await expect
      .poll(() => queries.getQueryData(newsKey('children', 'notifications')))
      .toBe('reread');
    expect(queries.getQueryState(newsKey('youth', 'notifications')).isInvalidated).toBe(true);
    expect(readRoster).not.toHaveBeenCalled();
  },
);

test('nothing is read once the app has stopped listening', () => {
  const queries = new QueryClient();
  const notifier = new RecordingNotifier();
  const readNews = showOnScreen(queries, newsKey('children', 'notifications'));
  listenForNews(notifier, queries)();
  notifier.emit();
  expect(notifier.calls.at(-1)).toBe('stop');
  expect(readNews).not.toHaveBeenCalled();
});

test('the shipped notifier has no token, and signals on coming to the foreground', async () => {
  const foreground = new RecordingNotifier();
  const notifier = createPollingNotifier((handler) => foreground.onReceive(handler));
  const handler = vi.fn();
  notifier.onReceive(handler);
  foreground.emit();
  expect(await notifier.register()).toBeNull();
  expect(handler).toHaveBeenCalledOnce();
});

test('news is wiped with its department', () => {
  expect(departmentOfKey(newsKey('children', 'box'))).toBe('children');
});
