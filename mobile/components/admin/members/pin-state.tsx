import type { Department } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { Caption } from '@/components/ui';
import { useWords } from '@/hooks/ui/dates';

export function PinState({ pinUpdatedAt }: Department): ReactElement {
  const { t, day } = useWords();

  return (
    <Caption>
      {pinUpdatedAt ? t('members.pin.issued', { date: day(pinUpdatedAt) }) : t('members.pin.none')}
    </Caption>
  );
}
