import { shownName } from '@ministry-records/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { Pressable } from '@/components/ui/plain';
import { weekParams } from '@/lib/navigation';
import type { ShownRoster } from '@/services/records/read/rosters';
import { LeftMemoStatus } from './memo-status';

const SIDES = {
  previous: { step: -1, icon: 'chevronLeft', layout: 'flex-row' },
  next: { step: 1, icon: 'chevronRight', layout: 'flex-row-reverse' },
} as const;

interface PagerProps {
  roster: ShownRoster;
  studentId: string;
}

interface NeighbourProps extends PagerProps {
  side: keyof typeof SIDES;
  onOpen?: (studentId: string) => void;
}

/** Steps through the class in place, so that Back still leads to the roster. It takes no focus. */
export function Neighbour(props: NeighbourProps): ReactElement | null {
  const { roster, studentId, side, onOpen } = props;
  const { t } = useTranslation();
  const { students, classId, weekKey } = roster;
  const { step, icon, layout } = SIDES[side];
  const student = students[students.findIndex(({ id }) => id === studentId) + step];
  if (!student) return null;
  const name = shownName(student);
  return (
    <Pressable
      role="button"
      aria-label={t(`student.${side}`, { name })}
      onPress={() => {
        onOpen?.(student.id);
        router.setParams({ id: student.id, classId, ...weekParams(weekKey) });
      }}
      className={`min-h-12 items-center gap-0.5 active:opacity-60 ${layout}`}
    >
      <Icon as={icon} tone="action" />
      <Text capped variant="strong" tone="action" numberOfLines={1} className="shrink">
        {name}
      </Text>
    </Pressable>
  );
}

export function StudentPager(props: PagerProps): ReactElement {
  const { t } = useTranslation();
  const {
    roster: { students },
    studentId,
  } = props;
  const number = students.findIndex(({ id }) => id === studentId) + 1;
  return (
    <View className="min-h-14 flex-row items-center border-t border-line bg-card wide:mx-4 wide:mb-4 wide:rounded-card wide:border-t-0">
      <View className="flex-1 px-2">
        <Neighbour {...props} side="previous" />
      </View>
      <View className="max-w-[46%] items-center">
        <Text capped variant="small" tone="quiet">
          {t('student.position', { number, total: students.length })}
        </Text>
        <LeftMemoStatus key={studentId} studentId={studentId} />
      </View>
      <View className="flex-1 px-2">
        <Neighbour {...props} side="next" />
      </View>
    </View>
  );
}
