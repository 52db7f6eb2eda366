import { readStudentList, type DepartmentClass, type WeekKey } from '@ministry-records/core';
import { FlashList } from '@shopify/flash-list';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClassChoice } from '@/components/admin/classes/class-choice';
import { useThisYear } from '@/components/admin/students/student-fields';
import { FirstSundayField } from '@/components/admin/sunday-field';
import { Button } from '@/components/ui/button';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { LIST_PROPS } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SubmitBar } from '@/components/ui/submit-bar';
import { TextField } from '@/components/ui/text-field';
import { useCreateStudents, useDepartmentStudents } from '@/hooks/admin/class-students';
import { useClasses } from '@/hooks/admin/classes';
import { useTicks } from '@/hooks/admin/ticks';
import { useMembership } from '@/hooks/session/account';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { flashMessage } from '@/lib/toast';
import { device } from '@/stores/device';
import { ListNotes } from './list-notes';
import { obstacleTo, previewOf, type PreviewRow } from './list-preview';
import { PreviewItem } from './preview-row';

interface PasteFormProps {
  /** Takes those for whom the list names no class. */
  linked?: DepartmentClass;
  initialText?: string;
  initialWeek?: WeekKey;
}

/** Previews a pasted list, and saves nothing until it is confirmed. */
export function PasteForm({ linked, initialText = '', initialWeek }: PasteFormProps): ReactElement {
  const { t } = useTranslation();
  const { departmentName } = useMembership();
  const thisYear = useThisYear();
  const [allClasses, department] = [useClasses(), useDepartmentStudents()];
  const create = useCreateStudents();
  const [text, setText] = useState(initialText);
  const [firstWeek, setFirstWeek] = useState(initialWeek);
  const [fallback, setFallback] = useState<Partial<DepartmentClass>>(linked ?? {});
  // Each student keeps one id, so that saving again after a lost reply adds nobody twice.
  const [ids] = useState(() => new Map<string, string>());

  const classes = useMemo(
    () => allClasses.data?.filter(({ archived }) => !archived),
    [allClasses.data],
  );
  const students = department.data;
  const settledText = useDeferredValue(text);
  const list = useMemo(
    () => readStudentList(settledText, { thisYear, classNames: classes?.map(({ name }) => name) }),
    [settledText, thisYear, classes],
  );
  const rows = useMemo(
    () => (classes && students ? previewOf(list.students, { classes, students }, fallback) : []),
    [list, classes, students, fallback],
  );
  const ticks = useTicks<PreviewRow>(
    ({ key }) => key,
    (row) => !row.isAlreadyThere,
  );
  const chosen = rows.filter(ticks.isTicked);
  const count = chosen.length;
  const obstacle = obstacleTo(chosen);
  const leave = useLeaveGuard(count > 0 || (rows.length === 0 && text.trim() !== ''));

  async function paste(): Promise<void> {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) setText(pasted);
    else flashMessage('error', t('paste.nothingToPaste'));
  }

  function submit(): void {
    const batch = chosen.map(({ key, name, birthYear, guardianNote, target }) => {
      if (!ids.has(key)) ids.set(key, device.newId());
      const place = target?.id ? { classId: target.id } : { className: target?.name };
      return { id: ids.get(key), name, birthYear, guardianNote: guardianNote ?? '', ...place };
    });
    const onSuccess = (): void => {
      flashMessage('success', t('paste.done', { count }));
      leave();
    };
    create.mutate({ students: batch, firstWeek }, { onSuccess });
  }

  const namesakes = chosen.filter(({ namesake }) => namesake).length;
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
        <Button variant="outline" icon={ClipboardPaste} label={t('paste.paste')} onPress={paste} />
      )}
      <ListNotes list={list} />
      {text !== '' && (!classes || !students) && (
        <LoadState query={classes ? department : allClasses} />
      )}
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
      {obstacle && obstacle.code !== 'noClass' && (
        <Notice
          tone="danger"
          text={t(`paste.${obstacle.code}`, { name: obstacle.name, limit: obstacle.limit })}
        />
      )}
      {namesakes > 0 && <Notice tone="absent" text={t('paste.namesakes', { count: namesakes })} />}
      {rows.length > 0 && <FirstSundayField week={firstWeek} onChange={setFirstWeek} />}
    </View>
  );

  return (
    <Screen
      title={t('admin.students.add')}
      subtitle={linked?.name ?? departmentName}
      footer={
        rows.length > 0 && (
          <SubmitBar
            label={t('paste.submit', { count })}
            change={create}
            disabled={count === 0 || obstacle !== undefined}
            onPress={submit}
          />
        )
      }
    >
      <FlashList
        {...LIST_PROPS}
        tabIndex={0}
        data={rows}
        extraData={ticks}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <PreviewItem
            row={item}
            beginsClass={index === 0 || rows[index - 1]?.target !== item.target}
            checked={ticks.isTicked(item)}
            onPress={() => ticks.toggle(item)}
          />
        )}
      />
    </Screen>
  );
}
