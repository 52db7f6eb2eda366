import { nameKey, shownName, type Student } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Choice,
  LoadState,
  Notice,
  ScrollScreen,
  SendProblem,
  Text,
  TextButton,
  TextField,
} from '@/components/ui';
import { useSameChildElsewhere } from '@/hooks/admin/class-students';
import { useDepartment } from '@/hooks/admin/department';
import { useTicks } from '@/hooks/admin/ticks';
import { useAccount, useMe } from '@/hooks/session/account';
import { useChange } from '@/hooks/session/requests';
import { flashMessage } from '@/lib/toast';
import { isOpenTo } from '@/services/session/account';

interface EraseFormProps {
  student: Student;
  className: string | undefined;
  onCancel: () => void;
  onErased: () => void;
}

export function EraseForm(props: EraseFormProps): ReactElement {
  const { student, className, onCancel, onErased } = props;
  const { t } = useTranslation();
  const account = useAccount();
  const erase = useChange(async (ids: string[]) => {
    for (const id of ids) await account.api.call('eraseStudent', { params: { id } });
    await account.forgetStudents(ids);
    // Once she is forgotten this form is gone too, so a callback of its own would never run.
    flashMessage('success', t('admin.erase.done'));
    onErased();
  });
  const hers = useMe().memberships.filter((it) => isOpenTo(it) && it.role === 'minister');
  const elsewhere = useSameChildElsewhere(student, hers);
  // One who came up was archived there. One who is on both rosters may be another child.
  const ticks = useTicks<Student>(
    ({ id }) => id,
    (other) => student.birthYear !== null && (other.archived || student.archived),
  );

  const notHers =
    useDepartment().data?.otherDepartmentNames.filter(
      (other) => !hers.some((held) => held.departmentName === other),
    ) ?? [];
  const [typed, setTyped] = useState('');
  const name = shownName(student);
  const isConfirmed = [student.name, name].map(nameKey).includes(nameKey(typed));

  const ids = [...(elsewhere.data ?? []).filter(ticks.isTicked), student].map(({ id }) => id);

  return (
    <ScrollScreen title={t('admin.erase.title', { name })} subtitle={className}>
      <Notice tone="danger" text={t('admin.erase.whatGoes')} />
      <Text tone="quiet">{t('admin.erase.backups')}</Text>
      {!!elsewhere.error && <LoadState query={elsewhere} />}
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
          onPress={() => erase.mutate(ids)}
        />
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      </View>
    </ScrollScreen>
  );
}
