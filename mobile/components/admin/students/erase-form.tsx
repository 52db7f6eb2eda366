import { nameKey, shownName, type Student } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SendProblem } from '@/components/ui/send-problem';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useEraseStudent } from '@/hooks/admin/class-students';
import { flashMessage } from '@/lib/toast';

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
  const erase = useEraseStudent(student.id);
  const [typed, setTyped] = useState('');
  const name = shownName(student);
  const isConfirmed = [student.name, name].map(nameKey).includes(nameKey(typed));

  // Once she is forgotten this form is gone too, so its own callbacks would never run.
  async function submit(): Promise<void> {
    const isErased = await erase.mutateAsync().then(
      () => true,
      () => false,
    );
    if (!isErased) return;
    flashMessage('success', t('admin.erase.done'));
    onErased();
  }

  return (
    <Screen title={t('admin.erase.title', { name })} subtitle={className}>
      <ScrollBody>
        <Notice tone="danger" text={t('admin.erase.whatGoes')} />
        <Text tone="quiet">{t('admin.erase.backups')}</Text>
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
            disabled={!isConfirmed}
            onPress={submit}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
