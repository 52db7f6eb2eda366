import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ServerClock } from '@/services/session/server-clock';
import { NOW } from './support/fixtures';

function phoneOffBy(errorMs: number) {
  let [trueTime, offset] = [NOW, 0];
  const clock = new ServerClock(() => trueTime + errorMs, {
    get: () => offset,
    set: (corrected) => (offset = corrected),
  });
  return {
    error: () => Math.abs(clock.now() - trueTime),
    exchange(outMs: number, backMs: number) {
      const [sentAt, serverTime] = [clock.phoneNow(), trueTime + outMs];
      trueTime += outMs + backMs;
      clock.observe(serverTime, sentAt);
    },
  };
}

test('a right clock is left alone by a slow reply', () => {
  const phone = phoneOffBy(0);
  phone.exchange(20, 11_000);
  expect(phone.error()).toBe(0);
});

test('the error never grows, and is at most the quickest round trip', () => {
  const delay = fc.nat(12_000);
  const errors = fc.integer({ min: -1e11, max: 1e11 });
  const property = fc.property(errors, fc.array(fc.tuple(delay, delay)), (errorMs, trips) => {
    const phone = phoneOffBy(errorMs);
    for (const [outMs, backMs] of trips) {
      const before = phone.error();
      phone.exchange(outMs, backMs);
      expect(phone.error()).toBeLessThanOrEqual(Math.min(before, outMs + backMs));
    }
  });
  fc.assert(property, { seed: 20270110, numRuns: 500 });
});
