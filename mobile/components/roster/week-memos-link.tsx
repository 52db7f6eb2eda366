import type { WeekKey } from '@ministry-records/core';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { openWeekMemos } from '@/lib/navigation';

/** For a screen's header. Without a class, it opens the whole department's memos. */
export function WeekMemosLink({
  weekKey,
  classId,
}: {
  weekKey: WeekKey;
  classId?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => openWeekMemos(weekKey, classId)}
      className="min-h-11 flex-row items-center gap-1.5 px-2 active:opacity-60"
    >
      <Icon as={NotebookText} tone="action" size={20} />
      <Text capped variant="strong" tone="action">
        {t('records.memos.link')}
      </Text>
    </Pressable>
  );
}
