import type { ListedStudent, ShownRoster } from '@/services/records/rosters';
import { LIMITS } from '@ministry-records/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { TextBox } from '@/components/ui/text-box';
import { Counter } from '@/components/ui/text-field';
import { useMemoEditor, type MemoStatus } from '@/hooks/memo-editor';
import { placeOf } from '@/hooks/records';
import { flashMessage } from '@/lib/toast';

const STATUS_LOOK: Record<MemoStatus, { icon: LucideIcon; tone: Tone }> = {
  typing: { icon: Pencil, tone: 'quiet' },
  saving: { icon: CloudUpload, tone: 'quiet' },
  willSync: { icon: CloudUpload, tone: 'quiet' },
  saved: { icon: Check, tone: 'present' },
  refused: { icon: CircleAlert, tone: 'danger' },
  unsendable: { icon: CircleAlert, tone: 'danger' },
  diskFailed: { icon: CircleAlert, tone: 'danger' },
};

const StatusLine = memo(function StatusLine({
  status,
}: {
  status: MemoStatus | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const previous = useRef(status);
  useEffect(() => {
    if (previous.current === 'willSync' && status === 'saved')
      flashMessage('success', t('common.saved'));
    previous.current = status;
  }, [status, t]);
  return (
    <View
      testID="memo-status"
      role="status"
      aria-live="polite"
      className="max-w-full flex-row items-center gap-1"
    >
      {status && (
        <>
          <Icon as={STATUS_LOOK[status].icon} tone={STATUS_LOOK[status].tone} size={16} />
          <Text capped variant="label" tone={STATUS_LOOK[status].tone} className="shrink">
            {t(`records.memoStatus.${status}`)}
          </Text>
        </>
      )}
    </View>
  );
});

interface MemoFieldProps {
  roster: ShownRoster;
  student: ListedStudent;
  label: string;
  /** The keyboard has left little room: take what there is, and no more. */
  isCramped: boolean;
  onFocusChange: (focused: boolean) => void;
}

export function MemoField({
  roster,
  student,
  label,
  isCramped,
  onFocusChange,
}: MemoFieldProps): ReactElement {
  const { t } = useTranslation();
  const editor = useMemoEditor(placeOf(roster, student));
  useEffect(() => () => onFocusChange(false), [onFocusChange]);
  return (
    <View className={`gap-1.5 wide:flex-1 ${isCramped ? 'min-h-0 shrink grow' : 'shrink-0 grow'}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text capped variant="strong" className="max-w-full">
          {label}
        </Text>
        <StatusLine status={editor.status} />
      </View>
      <TextBox
        multiline
        label={label}
        placeholder={t('records.student.memoPlaceholder')}
        autoComplete="off"
        value={editor.text}
        invalid={editor.status === 'unsendable'}
        onChangeText={editor.onChangeText}
        onFocus={() => {
          editor.onFocus();
          onFocusChange(true);
        }}
        onBlur={() => {
          editor.onBlur();
          onFocusChange(false);
        }}
        className={isCramped ? 'h-13 grow' : 'h-40 grow'}
      />
      <Counter text={editor.text} limit={LIMITS.memo} />
    </View>
  );
}
