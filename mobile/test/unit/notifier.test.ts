import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createPollingNotifier, listenForNews } from '@/services/briefings/notifier';
import { RecordingNotifier } from '../recording-notifier';

function show(queries, name, topic) {
  const queryFn = vi.fn(async () => 'reread');
  const options = {
    queryKey: [name],
    meta: { topic },
    initialData: 'as before',
    staleTime: Infinity,
  };
  const hide = new QueryObserver(queries, { ...options, queryFn }).subscribe(() => {});
  return { queryFn, hide };
}

test('a signal rereads the news on screen, marks the rest of it stale, and leaves rosters alone', async () => {
  const queries = new QueryClient();
  const notifier = new RecordingNotifier();
  show(queries, 'notifications', 'briefings');
  const box = show(queries, 'box', 'briefings');
  const roster = show(queries, 'roster', 'rosters');
  box.hide();
  listenForNews(notifier, queries);
  expect(notifier.calls).toEqual(['register', 'onReceive']);

  notifier.emit();

  await expect.poll(() => queries.getQueryData(['notifications'])).toBe('reread');
  expect(queries.getQueryState(['box']).isInvalidated).toBe(true);
  expect(box.queryFn).not.toHaveBeenCalled();
  expect(roster.queryFn).not.toHaveBeenCalled();
});

test('nothing is read once the app has stopped listening', () => {
  const queries = new QueryClient();
  const notifier = new RecordingNotifier();
  const readNews = show(queries, 'notifications', 'briefings').queryFn;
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
