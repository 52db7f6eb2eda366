import type { FoundStudent } from '@ministry-records/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStudentFacts } from '@/components/admin/students/student-facts';
import { IconButton, ListRow, NothingHere, PagedList, Screen, TextField } from '@/components/ui';
import { useStudentSearch } from '@/hooks/admin/class-students';
import { useMembership } from '@/hooks/session/account';

function FoundRow({ student }: { student: FoundStudent }): ReactElement {
  const { t } = useTranslation();
  const facts = useStudentFacts()(student);
  const isMinister = useMembership().role === 'minister';
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          {...facts}
          trailing={isMinister ? false : undefined}
          href={`/student/${student.id}?tab=timeline`}
        />
      </View>
      {isMinister && (
        <IconButton
          icon="pencil"
          tone="quiet"
          label={t('admin.find.edit', { name: facts.title })}
          onPress={() => router.navigate(`/admin/student/${student.id}`)}
        />
      )}
    </View>
  );
}

/** For any member. With nothing typed, it lists the whole department. */
export default function FindStudentScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Screen title={t('admin.find.title')} subtitle={useMembership().departmentName}>
      <View className="px-4 pt-4">
        <TextField
          label={t('admin.find.label')}
          value={typed}
          onChangeText={setTyped}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <PagedList
        {...useStudentSearch(typed)}
        renderItem={(student) => <FoundRow student={student} />}
        empty={
          <NothingHere icon="search" title={t('admin.find.none')} hint={t('admin.find.noneHint')} />
        }
      />
    </Screen>
  );
}
