import type { Department } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/ui/dates';

export function PinState({ department }: { department: Department }): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { pinUpdatedAt } = department;
  return (
    <Text variant="small" tone="quiet">
      {pinUpdatedAt ? t('members.pin.issued', { date: day(pinUpdatedAt) }) : t('members.pin.none')}
    </Text>
  );
}
