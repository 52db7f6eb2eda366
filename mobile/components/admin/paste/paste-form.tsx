import {
  laterOf,
  obstacleTo,
  type DepartmentClass,
  type ListOptions,
  type WeekKey,
} from '@ministry-records/core';
import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassChoice } from '@/components/admin/classes/class-choice';
import { FirstSundayField, SundayField } from '@/components/admin/sunday-field';
import { Button, LoadState, LongList, Notice, Screen, SubmitBar, TextField } from '@/components/ui';
import { useFromWeek, useMarksFrom } from '@/hooks/admin/class-students';
import { usePastePlan } from '@/hooks/admin/paste-plan';
import { useMembership } from '@/hooks/session/account';
import { useCall } from '@/hooks/session/requests';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { leaveAsSaved } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { ColumnRoles } from './column-roles';
import { ListNotes } from './list-notes';
import { PlanChoices, PreviewRow, UnlistedRow } from './preview-row';

interface PasteFormProps {
  /** Takes those for whom the list names no class. */
  linked?: DepartmentClass;
  initialText?: string;
  initialWeek?: WeekKey;
}

/** Previews a pasted list, and saves nothing until it is confirmed. */
export function PasteForm({ linked, initialText = '', initialWeek }: PasteFormProps): ReactElement {
  const { t } = useTranslation();
  const { departmentId, departmentName } = useMembership();
  const create = useCall('createStudents');
  const [text, setText] = useState(initialText);
  const [firstWeek, setFirstWeek] = useState(initialWeek);
  const [fallback, setFallback] = useState<Partial<DepartmentClass>>(linked ?? {});
  const [roles, setRoles] = useState<ListOptions['roles']>({});
  const plan = usePastePlan(useDeferredValue(text), roles, fallback);
  const { list, classes, rows, chosen, unlisted, archived } = plan;
  const moved = chosen.flatMap(({ child }) => child ?? []);
  const [usualWeek] = useFromWeek([...moved, ...archived]);
  const movesAnyone = moved.length + archived.length > 0;
  const earliest = [...moved, ...archived]
    .map((one) => one.earliestFromWeek ?? '')
    .reduce(laterOf, '');
  const fromWeek = laterOf(firstWeek ?? usualWeek, earliest);
  const dropped = useMarksFrom(archived, fromWeek);
  const obstacle = obstacleTo(chosen, archived);
  const counts = {
    move: moved.length,
    add: chosen.length - moved.length,
    archive: archived.length,
  };
  const steps = (['move', 'add', 'archive'] as const).filter((step) => counts[step] > 0);
  const leave = useLeaveGuard(steps.length > 0 || (rows.length === 0 && text.trim() !== ''));

  async function paste(): Promise<void> {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) setText(pasted);
    else flashMessage('error', t('paste.nothingToPaste'));
  }

  function submit(): void {
    const body = {
      ...plan.toRequest(),
      departmentId,
      firstWeek: movesAnyone ? fromWeek : firstWeek,
    };
    create.mutate({ body }, { onSuccess: () => leave(leaveAsSaved) });
  }

  const needsClass = !linked && list.students.some(({ className }) => !className);
  const header = (
    <View className="gap-3 pb-1">
      <TextField
        label={t('paste.label')}
        hint={text ? undefined : t('paste.hint')}
        value={text}
        onChangeText={setText}
        multiline
        autoCorrect={false}
        className="h-32"
      />
      {!text && (
        <Button variant="outline" icon="clipboardPaste" label={t('paste.paste')} onPress={paste} />
      )}
      <ListNotes list={list} />
      <ColumnRoles
        columns={list.columns}
        onChange={(index, role) => setRoles({ ...roles, [index]: role })}
      />
      {text !== '' && plan.awaited && <LoadState query={plan.awaited} />}
      {needsClass && classes?.length === 0 && (
        <TextField
          label={t('admin.classes.name')}
          value={fallback.name ?? ''}
          onChangeText={(name) => setFallback({ name })}
        />
      )}
      {needsClass && classes && classes.length > 0 && (
        <ClassChoice
          title={t('paste.chooseClass')}
          classes={classes}
          chosen={classes.find(({ id }) => id === fallback.id)}
          onChange={(id) => setFallback(classes.find((option) => option.id === id) ?? {})}
        />
      )}
      {(obstacle?.code === 'twinClass' || obstacle?.code === 'classFull') && (
        <Notice
          tone="danger"
          text={t(`paste.${obstacle.code}`, { name: obstacle.name, limit: obstacle.limit })}
        />
      )}
      {movesAnyone ? (
        <SundayField week={fromWeek} onChange={setFirstWeek} earliest={earliest} />
      ) : (
        rows.length > 0 && <FirstSundayField week={firstWeek} onChange={setFirstWeek} />
      )}
      <PlanChoices plan={plan} />
    </View>
  );

  return (
    <Screen
      title={t('paste.open')}
      subtitle={linked?.name ?? departmentName}
      footer={
        rows.length > 0 && (
          <SubmitBar
            label={
              steps.map((step) => t(`paste.${step}`, { count: counts[step] })).join(' · ') ||
              t('paste.nothingChanges')
            }
            change={create}
            disabled={steps.length === 0 || obstacle !== undefined || !dropped.isKnown}
            onPress={submit}
          >
            {dropped.warning && <Notice capped tone="absent" text={dropped.warning} />}
          </SubmitBar>
        )
      }
    >
      <LongList
        data={[...rows, ...unlisted]}
        extraData={plan}
        keyExtractor={(item) => ('key' in item ? item.key : item.id)}
        ListHeaderComponent={header}
        renderItem={({ item, index }) =>
          'key' in item ? (
            <PreviewRow
              row={item}
              plan={plan}
              isFirst={index === 0 || rows[index - 1]?.target !== item.target}
            />
          ) : (
            <UnlistedRow student={item} plan={plan} isFirst={index === rows.length} />
          )
        }
      />
    </Screen>
  );
}
