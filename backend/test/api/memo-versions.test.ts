import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/rows';
import { newClassroom } from '../support/people';
import { DAY, first, MINUTE, onEachEngine, THIS_WEEK, times } from '../support/server';

const texts = (memos) => memos.map(({ memo }) => memo);

onEachEngine((server) => {
  const minutesAgo = (minutes: number) => server.time(-minutes * MINUTE);

  /** A classroom whose memo is edited by people who have each seen the last edit. */
  async function newMemo() {
    const classroom = await newClassroom(server);
    let seenMemoUpdatedAt = null;
    async function edit(person, memo) {
      server.now += 1000;
      const record = await person.write(classroom.studentId, { memo, seenMemoUpdatedAt });
      seenMemoUpdatedAt = record.memoUpdatedAt;
      return record;
    }
    return { ...classroom, edit };
  }

  describe('overwritten text', () => {
    test('is kept for its author, its replacer and the ministers, and its replacer cannot delete it', async () => {
      const { department, teacher, minister, studentId, edit } = await newMemo();
      const colleague = await department.addTeacher(undefined, '최민호');
      const { memoUpdatedAt } = await edit(teacher, '할머니 입원');
      expect(await edit(colleague, '')).toMatchObject({
        memoAuthorName: '최민호',
        replacedMemos: [],
      });

      const kept = await teacher.versions(studentId);
      expect(kept).toMatchObject([
        { memo: '할머니 입원', authorName: '박지영', writtenAt: memoUpdatedAt },
      ]);
      expect(await minister.versions(studentId)).toEqual(kept);
      expect(await colleague.versions(studentId)).toEqual(kept);
      expect(await (await department.addTeacher()).versions(studentId)).toEqual([]);
      expect(await colleague.outcome('deleteMemoVersion', { params: { id: first(kept).id } })).toBe(
        'no_access',
      );
      await teacher.ok('deleteMemoVersion', { params: { id: first(kept).id } });
      expect(await minister.versions(studentId)).toEqual([]);
    });

    test('is kept where a colleague’s later texts contain it, unless it was only spaces', async () => {
      const { teacher, minister, studentId, edit } = await newMemo();
      for (const memo of [' ', '감기 ', '감기, 열도 있어요']) await edit(teacher, memo);
      for (const more of '1234567') await edit(minister, `어제부터 감기, 열도 있어요 ${more}`);
      expect(texts(await teacher.versions(studentId))).toEqual(['감기, 열도 있어요', '감기 ']);
    });

    test("is held to each author's last five, which never push out another's", async () => {
      const { teacher, minister, studentId, edit } = await newMemo();
      await edit(teacher, 'hers');
      for (const memo of 'ABCDEFGH') await edit(minister, memo);
      expect(texts(await minister.versions(studentId))).toEqual([...'GFEDC', 'hers']);
      for (const memo of 'GH') await edit(minister, memo);
      expect(texts(await minister.versions(studentId))).toEqual([...'GFEDC', 'hers']);
    });
  });

  test('a memo names its writers for as long as it shares their words', async () => {
    const { teacher, minister, edit } = await newMemo();
    const writersOf = async (person, memo) => (await edit(person, memo)).memoWriterNames;
    expect(await writersOf(teacher, 'I will call on Wednesday')).toEqual(['박지영']);
    expect(await writersOf(minister, 'I will call on Wednesday. No snack')).toEqual([
      '박지영',
      '교역자',
    ]);
    expect(await writersOf(minister, 'We_call on We_')).toEqual(['박지영', '교역자']);
    expect(await writersOf(minister, 'You+call on W+')).toEqual(['교역자']);
    expect(await writersOf(teacher, 'You')).toEqual(['교역자', '박지영']);
    expect(await writersOf(teacher, '')).toEqual([]);
  });

  test('in any order and with any replays, the same texts stand, and none that was replaced', async () => {
    const { department, teacher, minister } = await newClassroom(server);
    const people = [teacher, minister, await department.addTeacher()];
    const step = fc.record({
      person: fc.nat(2),
      tab: fc.nat(1),
      saw: fc.nat(),
      adds: fc.nat(),
      kind: fc.constantFrom('new', 'new', 'longer', 'blank'),
    });
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 2, maxLength: 6 }),
      fc.gen(),
      async (steps, gen) => {
        const edits = [];
        for (const [index, { saw, adds, kind, ...who }] of steps.entries()) {
          const seen = edits[saw % (index + 1)];
          const memo = { new: `<${index}>`, longer: `${seen?.memo ?? ''}<${index}>`, blank: '' }[
            kind
          ];
          edits.push({
            ...who,
            seen,
            added: edits[adds % (3 * index + 1)],
            memo,
            updatedAt: minutesAgo(20 - index),
          });
        }
        const { memo } = edits.at(-1);
        const standing = edits.filter(
          (edit, index) =>
            !memo.includes(edit.memo) &&
            !edits
              .slice(index + 1)
              .some(
                (later) =>
                  [later.seen, later.added].includes(edit) ||
                  (later.person === edit.person && later.tab === edit.tab),
              ),
        );
        const beside = standing.filter(
          (edit) => edit === standing.findLast(({ person }) => person === edit.person),
        );

        const shuffled = () =>
          gen(fc.shuffledSubarray, [...edits.keys()], { minLength: edits.length }).map(
            (at) => edits[at],
          );
        const studentId = await department.addStudent('학생');
        const asOwner = (text) =>
          server.context.db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, text));
        for (const order of [edits, edits.toReversed(), [...shuffled(), ...shuffled()]]) {
          let record;
          for (const edit of order) {
            const { person, tab, seen, added, updatedAt } = edit;
            record = await people[person].write(studentId, {
              memo: edit.memo,
              updatedAt,
              writerId: `tab ${tab}`,
              seenMemoUpdatedAt: seen?.updatedAt,
              addedMemoIds: added && [added.id],
            });
            edit.id ??= first(
              await asOwner(
                `select id from memo_texts where student_id = '${studentId}' order by position desc`,
              ),
            ).id;
          }
          expect([record.memo, texts(record.replacedMemos)]).toEqual([memo, texts(beside)]);
          // As a restore would, so that the next order meets the same record and ids.
          await asOwner(
            ['memo_texts', 'week_records']
              .map((table) => `delete from ${table} where student_id = '${studentId}'`)
              .join(';'),
          );
        }
      },
    );
    await fc.assert(property, server.shareOf({ seed: 16, numRuns: 40 }));
  });

  test('from a clock that is ahead, a writer’s earlier text loses even if it arrives last', async () => {
    const { teacher, studentId } = await newClassroom(server);
    const write = (memo, ahead) =>
      teacher.write(studentId, { memo, writerId: 'tab', updatedAt: minutesAgo(-ahead) });
    await write('corrected', 61);
    server.now += 1000;
    expect(await write('mistaken', 60)).toMatchObject({ memo: 'corrected', replacedMemos: [] });
    expect(await write('latest', 62)).toMatchObject({ memo: 'latest', replacedMemos: [] });
  });

  describe('a collision', () => {
    test("is not a person's own sentence that her later text contains", async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      await minister.write(studentId, { memo: 'His.', updatedAt: minutesAgo(5) });
      await teacher.write(studentId, { memo: 'One.', updatedAt: minutesAgo(9) });
      const record = await teacher.write(studentId, {
        memo: 'One. Two.',
        updatedAt: minutesAgo(1),
      });
      expect([record.memo, texts(record.replacedMemos)]).toEqual(['One. Two.', ['His.']]);
    });

    test('can be between two editors on one device, and its author can list it', async () => {
      const { teacher, minister, classId, studentId } = await newClassroom(server);
      await teacher.write(studentId, {
        memo: 'second tab',
        writerId: 'b',
        updatedAt: minutesAgo(2),
      });
      await teacher.write(studentId, {
        memo: 'first tab',
        writerId: 'a',
        updatedAt: minutesAgo(1),
      });
      const record = await teacher.write(studentId, { memo: 'reworded', writerId: 'a' });
      expect(texts(record.replacedMemos)).toEqual(['second tab']);
      expect((await teacher.ok('listOwnReplacedMemos')).replacedMemos).toMatchObject([
        { memo: 'second tab', studentName: '김하은', classId, weekKey: THIS_WEEK },
      ]);
      expect((await minister.ok('listOwnReplacedMemos')).replacedMemos).toEqual([]);
    });

    test("is shown once for each author, and leaves the first release's alone", async () => {
      const { department, teacher, minister, studentId } = await newClassroom(server);
      await minister.write(studentId, { memo: 'wins' });
      await server.context.db.asOwnerBypassingRowSecurity((tx) =>
        rowsOf(
          tx,
          `
          insert into memo_texts
            (id, student_id, week_key, department_id, memo, author_id, writer_ids, written_at, replaced_by)
          values (gen_random_uuid(), '${studentId}', '${THIS_WEEK}', '${department.id}', 'stored',
            '${teacher.id}', '{${teacher.id}}', '${server.time(-DAY)}', '{}')`,
        ),
      );
      await times(30, (index) =>
        teacher.write(studentId, { memo: `<${index}>`, updatedAt: minutesAgo(index + 1) }),
      );
      const record = await minister.write(studentId, { attendance: 'present' });
      expect(texts(record.replacedMemos)).toEqual(['stored', '<0>']);
      expect(texts(await teacher.versions(studentId))).toEqual(['<1>', '<2>', '<3>', '<4>', '<5>']);
    });

    test('becomes a version when it is dismissed', async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      await minister.write(studentId, { memo: 'wins' });
      const record = await teacher.write(studentId, { memo: 'loses', updatedAt: minutesAgo(1) });
      await minister.ok('dismissReplacedMemo', { params: { id: first(record.replacedMemos).id } });
      expect(texts(await teacher.versions(studentId))).toEqual(['loses']);
    });

    test('is not made by phones that send again, out of order, what a restore lost', async () => {
      const { teacher, minister, studentId } = await newClassroom(server);
      await minister.write(studentId, { memo: 'reworded', seenMemoUpdatedAt: minutesAgo(9) });
      const record = await teacher.write(studentId, { memo: 'first', updatedAt: minutesAgo(9) });
      expect(record).toMatchObject({ memo: 'reworded', replacedMemos: [] });
      expect(texts(await teacher.versions(studentId))).toEqual(['first']);
    });
  });

  test('a record written while the clock ran a year ahead can still be changed', async () => {
    const { teacher, studentId } = await newClassroom(server);
    server.now += 365 * DAY;
    await teacher.write(studentId, { attendance: 'absent' });
    server.now -= 365 * DAY;
    expect((await teacher.write(studentId, { attendance: 'present' })).attendance).toBe('present');
  });
});
