import { shownName } from '@ministry-records/core';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { weekParams } from '@/lib/navigation';
import type { ShownRoster } from '@/services/records/read/rosters';
import { LeftMemoStatus } from './memo-status';

const SIDES = {
  previous: { step: -1, icon: ChevronLeft, layout: 'flex-row' },
  next: { step: 1, icon: ChevronRight, layout: 'flex-row-reverse' },
} as const;

/** Steps through the class in place, so that Back still leads to the roster. */
export function StudentPager({
  roster,
  studentId,
}: {
  roster: ShownRoster;
  studentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { students, classId, weekKey } = roster;
  const index = students.findIndex(({ id }) => id === studentId);

  function neighbour(side: keyof typeof SIDES): ReactElement {
    const { step, icon, layout } = SIDES[side];
    const student = students[index + step];
    if (!student) return <View className="flex-1 px-2" />;
    const name = shownName(student);
    return (
      <Pressable
        role="button"
        aria-label={t(`student.${side}`, { name })}
        onPress={() => router.setParams({ id: student.id, classId, ...weekParams(weekKey) })}
        className={`min-h-14 flex-1 items-center gap-0.5 px-2 active:opacity-60 ${layout}`}
      >
        <Icon as={icon} tone="action" />
        <Text capped variant="strong" tone="action" numberOfLines={1} className="shrink">
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="min-h-14 flex-row items-center border-t border-line bg-card wide:mx-4 wide:mb-4 wide:rounded-card wide:border-t-0">
      {neighbour('previous')}
      <View className="max-w-[46%] items-center">
        <Text capped variant="small" tone="quiet">
          {t('student.position', { number: index + 1, total: students.length })}
        </Text>
        <LeftMemoStatus key={studentId} studentId={studentId} />
      </View>
      {neighbour('next')}
    </View>
  );
}
