import { afterAll, beforeAll, expect, test } from 'vitest';
import { openChurch, type Church } from './church';
import { Schedule } from './schedule';

const COUNT = Number(process.env.SIMULATION_COUNT ?? 60);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

let church: Church;
beforeAll(async () => void (church = await openChurch(2)));
afterAll(() => church.close());

test(
  `${COUNT} schedules from seed ${FIRST_SEED} lose, leak and reorder nothing`,
  { timeout: 0 },
  async () => {
    const totals: Record<string, number> = {};
    const failures: string[] = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + COUNT; seed += 1) {
      const schedule = new Schedule(church, seed);
      const { story, counts } = schedule.ledger;
      await schedule.run().catch((error: Error) => {
        failures.push(`SIMULATION_SEED=${seed} SIMULATION_COUNT=1: ${error.message}`);
        if (COUNT === 1) console.log(story.join('\n'), error);
      });
      for (const [event, count] of Object.entries(counts))
        totals[event] = (totals[event] ?? 0) + count;
    }
    if (process.env.SIMULATION_COUNT) console.table(totals);
    expect(failures.join('\n')).toBe('');
  },
);

test('a draft that a full disk left behind is sent before her later edit', async () => {
  await expect(new Schedule(church, 2187).run()).resolves.toBeUndefined();
});

test('a seed tells the same story every time', async () => {
  const stories = [];
  for (const seed of [7, 8, 7]) {
    const schedule = new Schedule(church, seed);
    await schedule.run();
    stories.push(schedule.ledger.story);
  }
  expect(stories[2]).toEqual(stories[0]);
  expect(stories[1]).not.toEqual(stories[0]);
});
