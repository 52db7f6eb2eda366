import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, type IconName, type Tone } from '@/components/ui';
import { useLastMemo } from '@/hooks/records/memo-editor';
import { useAnnouncement } from '@/hooks/ui/announce';
import { flashMessage } from '@/lib/toast';
import type { MemoStatus } from '@/services/records/write/record-editor';
import { device } from '@/stores/device';

const STATUS_LOOK: Record<MemoStatus, { icon: IconName; tone: Tone }> = {
  typing: { icon: 'pencil', tone: 'quiet' },
  saving: { icon: 'cloudUpload', tone: 'quiet' },
  willSync: { icon: 'cloudUpload', tone: 'quiet' },
  saved: { icon: 'check', tone: 'present' },
  refused: { icon: 'circleAlert', tone: 'danger' },
  unsendable: { icon: 'circleAlert', tone: 'danger' },
  diskFailed: { icon: 'circleAlert', tone: 'danger' },
};

const PASSING: (MemoStatus | undefined)[] = ['typing', 'saving'];

interface StatusLineProps {
  status: MemoStatus | undefined;
  /** Whose memo, when it is not the one on screen. */
  name?: string;
  testID: string;
}

function StatusLine({ status, name, testID }: StatusLineProps): ReactElement {
  const { t } = useTranslation();
  const word = status && t(`student.memoStatus.${status}`);
  const text = name && word ? `${name} · ${word}` : word;
  // The toast says "Saved" aloud for the memo on screen.
  const isQuiet = PASSING.includes(status) || (status === 'saved' && !name);
  useAnnouncement(isQuiet ? null : text, Boolean(name));
  return (
    <View
      testID={testID}
      role="status"
      aria-live="polite"
      className="max-w-full flex-row items-center gap-1"
    >
      {status && (
        <>
          <Icon as={STATUS_LOOK[status].icon} tone={STATUS_LOOK[status].tone} size={16} />
          <Text capped variant="label" tone={STATUS_LOOK[status].tone} className="shrink">
            {text}
          </Text>
        </>
      )}
    </View>
  );
}

type FieldStatusProps = { status: MemoStatus | undefined };

export const FieldStatus = memo(function FieldStatus({ status }: FieldStatusProps): ReactElement {
  const { t } = useTranslation();
  const previous = useRef(status);
  useEffect(() => {
    if (previous.current === 'willSync' && status === 'saved')
      flashMessage('success', t('common.saved'));
    previous.current = status;
  }, [status, t]);
  return <StatusLine testID="memo-status" status={status} />;
});

const JUST_NOW_MS = 5000;

/** What became of the memo that she left to come to this child. Mount it afresh for each child. */
export function LeftMemoStatus({ studentId }: { studentId: string }): ReactElement {
  const [openedAt] = useState(device.now);
  const last = useLastMemo();
  const isNews = last && last.target.studentId !== studentId && last.at > openedAt - JUST_NOW_MS;
  return (
    <StatusLine
      testID="left-memo-status"
      status={isNews ? last.status : undefined}
      name={last?.target.studentName}
    />
  );
}
