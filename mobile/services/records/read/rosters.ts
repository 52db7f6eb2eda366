import type { Roster, RosterStudent, WeekKey } from '@ministry-records/core';
import { replaceEqualDeep } from '@tanstack/react-query';

export type StudentOnRoster = Pick<
  RosterStudent,
  'id' | 'name' | 'nameTag' | 'birthYear' | 'guardianNote'
>;

/** Who is in a class in one week. Their records are in the record book. */
export interface ShownRoster extends Omit<Roster, 'students'> {
  students: StudentOnRoster[];
  /** Set when the server has not been heard from this week, and this is the week we started from. */
  derivedFrom?: WeekKey;
}

/** The last-asked answer for each week of a class or a department. */
export class WeeklyAnswers<Answer extends { departmentId: string; weekKey: WeekKey }> {
  private readonly byId = new Map<string, Map<WeekKey, { answer: Answer; askedAt: number }>>();

  put(id: string, heard: Answer, askedAt: number): void {
    const weeks = this.byId.get(id) ?? new Map();
    const before = weeks.get(heard.weekKey);
    if (before && before.askedAt > askedAt) return;
    const answer = replaceEqualDeep(before?.answer, heard);
    this.byId.set(id, weeks.set(heard.weekKey, { answer, askedAt }));
  }

  /** A week later than all that we have starts from the latest. An earlier one has records we lack. */
  find(id: string, weekKey: WeekKey): Answer | undefined {
    const weeks = this.byId.get(id);
    const latest = [...(weeks?.keys() ?? [])].sort().at(-1) ?? weekKey;
    return weeks?.get(latest < weekKey ? latest : weekKey)?.answer;
  }

  all(): Answer[] {
    return [...this.byId.values()].flatMap((weeks) => [...weeks.values()].map((w) => w.answer));
  }

  forget(isLost: (departmentId: string) => boolean): void {
    for (const weeks of this.byId.values()) {
      for (const [week, { answer }] of weeks) if (isLost(answer.departmentId)) weeks.delete(week);
    }
  }
}

export function rosterInWeek(roster: ShownRoster, weekKey: WeekKey): ShownRoster {
  if (roster.weekKey === weekKey) return roster;
  const beginsOn = roster.beginsOn && roster.beginsOn > weekKey ? roster.beginsOn : null;
  return { ...roster, weekKey, beginsOn, derivedFrom: roster.weekKey };
}

export const isHers = (roster?: ShownRoster): boolean => !!(roster?.duty ?? roster?.dutyThen);
