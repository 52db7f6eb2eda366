import {
  asKnownChildren,
  effectOf,
  type FoundStudent,
  type PlannedRow,
} from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStudentFacts } from '@/components/admin/students/student-facts';
import { Button, Choice, Notice, SectionTitle, TextButton } from '@/components/ui';
import type { PastePlan } from '@/hooks/admin/paste-plan';
import { ask } from '@/stores/dialog';

interface PreviewProps {
  plan: PastePlan;
  /** The first of its group has the heading. */
  isFirst: boolean;
}

/** A row of the list, with what saving does to her. */
export function PreviewRow({
  row,
  plan,
  isFirst,
}: PreviewProps & { row: PlannedRow }): ReactElement {
  const { t } = useTranslation();
  const factsOf = useStudentFacts();
  const { key, name, birthYear: year, guardianNote, target, child, namesakes, doubt } = row;
  const effect = effectOf(row);
  const facts = [
    t(`paste.effects.${effect}`, { className: (child ?? namesakes[0])?.className }),
    doubt && t(`paste.doubts.${doubt}`),
    year && t('student.born', { year }),
    !child && guardianNote,
  ];

  async function askWho(): Promise<void> {
    const known = namesakes.map((one) => ({
      answer: one.id,
      label: Object.values(factsOf(one)).join(' · '),
    }));
    const choices = [
      ...known,
      { answer: 'new', label: t('paste.differentChild'), secondary: true },
    ];
    const answer = await ask({ title: t('paste.whichChild'), message: name, choices });
    if (answer) plan.answer([[key, answer === 'new' ? null : answer]]);
  }

  return (
    <View className="pb-2">
      {isFirst && (
        <SectionTitle>
          {target?.id
            ? target.name
            : t(target ? 'paste.newClass' : 'paste.classless', { name: target?.name })}
        </SectionTitle>
      )}
      <Choice
        role="checkbox"
        title={name}
        detail={facts.filter(Boolean).join(' · ')}
        disabled={effect === 'stay'}
        checked={plan.chosen.includes(row)}
        onPress={() => plan.ticks.toggle(row)}
      />
      {namesakes.length > 0 && (
        <TextButton
          className="self-end"
          label={t(child ? 'paste.differentChild' : 'paste.whichChild')}
          onPress={child ? () => plan.answer([[key, null]]) : askWho}
        />
      )}
    </View>
  );
}

/** A child who is not on the list, and can be archived. */
export function UnlistedRow({
  student,
  plan,
  isFirst,
}: PreviewProps & { student: FoundStudent }): ReactElement {
  const { t } = useTranslation();
  const { isTicked, toggle } = plan.archiveTicks;
  return (
    <View className="pb-2">
      {isFirst && <SectionTitle>{t('paste.unlisted')}</SectionTitle>}
      <Choice
        role="checkbox"
        {...useStudentFacts()(student)}
        checked={isTicked(student)}
        onPress={() => toggle(student)}
      />
    </View>
  );
}

/** The choices that cover many rows at once. */
export function PlanChoices({ plan }: { plan: PastePlan }): ReactElement {
  const { t } = useTranslation();
  const { rows, chosen, unlisted, archived, archiveTicks, answer } = plan;
  const undecided = chosen.filter((row) => effectOf(row) === 'undecided');
  const archivesAll = archived.length === unlisted.length;
  return (
    <>
      {undecided.length > 0 && (
        <>
          <Notice tone="absent" text={t('paste.undecided', { number: undecided.length })} />
          <Button
            variant="outline"
            label={t('paste.allSame')}
            onPress={() => answer(asKnownChildren(rows))}
          />
          <Button
            variant="outline"
            label={t('paste.allDifferent')}
            onPress={() => answer(undecided.map(({ key }) => [key, null]))}
          />
        </>
      )}
      {unlisted.length > 0 && (
        <Choice
          role="checkbox"
          title={t('paste.archiveAll', { number: unlisted.length })}
          detail={t('paste.archiveAllHint')}
          checked={archivesAll}
          onPress={() => archiveTicks.set(unlisted, () => !archivesAll)}
        />
      )}
    </>
  );
}
