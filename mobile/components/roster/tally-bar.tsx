import { progress, tally, type Tally } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LOOKS = {
  attendance: { track: 'bg-well', present: 'bg-present', absent: 'bg-absent' },
  progress: { track: 'bg-well', present: 'bg-action', absent: 'bg-action' },
  night: { track: 'bg-glass', present: 'bg-gold', absent: 'bg-gold' },
};

type TallyBarProps = { counts?: Tally; look: keyof typeof LOOKS };

export function TallyBar({ counts = tally([]), look }: TallyBarProps): ReactElement {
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
      className={`h-2 flex-row overflow-hidden rounded-full ${track}`}
    >
      <View style={{ flex: counts.present }} className={present} />
      <View style={{ flex: counts.absent }} className={absent} />
      <View style={{ flex: counts.unrecorded }} />
    </View>
  );
}

export const progressText = (counts?: Tally): string =>
  counts ? `${progress(counts).recorded}/${progress(counts).total}` : '–';
