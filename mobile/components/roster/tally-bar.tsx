import { progress, type Tally } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fill } from '@/components/ui/motion';

const LOOKS = {
  attendance: { track: 'bg-well', present: 'bg-present', absent: 'bg-absent' },
  progress: { track: 'bg-well', present: 'bg-action', absent: 'bg-action' },
  night: { track: 'bg-glass', present: 'bg-gold', absent: 'bg-gold' },
};

export function TallyBar({
  counts,
  look,
}: {
  counts: Tally;
  look: keyof typeof LOOKS;
}): ReactElement {
  const { t } = useTranslation();
  const { recorded, total } = progress(counts);
  const { track, present, absent } = LOOKS[look];
  return (
    <View
      role="progressbar"
      aria-label={t('records.roster.progress', { recorded, total })}
      aria-valuemin={0}
      aria-valuenow={recorded}
      aria-valuemax={total}
      className={`h-2 overflow-hidden rounded-full ${track}`}
    >
      <Fill share={recorded / (total || 1)} className={absent} />
      <Fill share={counts.present / (total || 1)} className={present} />
    </View>
  );
}

export function progressText(counts: Tally): string {
  const { recorded, total } = progress(counts);
  return `${recorded}/${total}`;
}
