import { nameKey, shownName, type Student } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SendProblem } from '@/components/ui/send-problem';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useEraseStudents, useSameChildElsewhere } from '@/hooks/admin/class-students';
import { useDepartment } from '@/hooks/admin/departments';
import { useTicks } from '@/hooks/admin/ticks';
import { useMe } from '@/hooks/session/account';
import { flashMessage } from '@/lib/toast';
import { isOpenTo } from '@/services/session/account';
import { succeeds } from '@/services/session/storage';

interface EraseFormProps {
  student: Student;
  className: string | undefined;
  onCancel: () => void;
  onErased: () => void;
}

export function EraseForm({
  student,
  className,
  onCancel,
  onErased,
}: EraseFormProps): ReactElement {
  const { t } = useTranslation();
  const erase = useEraseStudents();
  const elsewhere = useSameChildElsewhere(student);
  // One who came up was archived there. One who is on both rosters may be another child.
  const ticks = useTicks<Student>(
    ({ id }) => id,
    (other) => student.birthYear !== null && (other.archived || student.archived),
  );
  const hers = useMe().memberships.filter((held) => isOpenTo(held) && held.role === 'minister');
  const notHers =
    useDepartment().data?.otherDepartmentNames.filter(
      (other) => !hers.some((held) => held.departmentName === other),
    ) ?? [];
  const [typed, setTyped] = useState('');
  const name = shownName(student);
  const isConfirmed = [student.name, name].map(nameKey).includes(nameKey(typed));

  // Once she is forgotten this form is gone too, so its own callbacks would never run.
  async function submit(): Promise<void> {
    const ids = [...(elsewhere.data ?? []).filter(ticks.isTicked), student].map(({ id }) => id);
    if (!(await succeeds(erase.mutateAsync(ids)))) return;
    flashMessage('success', t('admin.erase.done'));
    onErased();
  }

  return (
    <Screen title={t('admin.erase.title', { name })} subtitle={className}>
      <ScrollBody>
        <Notice tone="danger" text={t('admin.erase.whatGoes')} />
        <Text tone="quiet">{t('admin.erase.backups')}</Text>
        {elsewhere.error && <LoadState query={elsewhere} />}
        {elsewhere.data?.map((other) => (
          <Choice
            key={other.id}
            role="checkbox"
            title={t('admin.erase.alsoIn', { name: other.departmentName })}
            detail={[other.className, other.guardianNote].filter(Boolean).join(' · ')}
            checked={ticks.isTicked(other)}
            onPress={() => ticks.toggle(other)}
          />
        ))}
        {notHers.length > 0 && (
          <Notice text={t('admin.erase.askOthers', { names: notHers.join(', ') })} />
        )}
        <TextField
          label={t('admin.erase.typeName', { name: student.name })}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
        <SendProblem error={erase.error} />
        <View className="gap-2">
          <Button
            tone="danger"
            label={t('admin.erase.submit')}
            busy={erase.isPending}
            disabled={!isConfirmed || !elsewhere.data}
            onPress={submit}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
