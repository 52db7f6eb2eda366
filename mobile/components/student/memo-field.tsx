import { hasText } from '@ministry-records/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Notice, Text, TextFrame } from '@/components/ui';
import { View } from '@/components/ui/plain';
import { useMemoSession, useMemoStatus } from '@/hooks/records/memo-editor';
import { useRecord } from '@/hooks/records/records';
import type { RecordTarget } from '@/services/records/write/record-write';
import { MemoByline } from './memo-byline';
import { MemoCounter, MemoInput, type FocusProps } from './memo-input';
import { FieldStatus } from './memo-status';
import { OtherTexts } from './other-texts';

interface MemoProps {
  target: RecordTarget;
  label: string;
}

interface MemoFieldProps extends MemoProps, FocusProps {
  /** The keyboard has left little room: take what there is, and no more. */
  isCramped: boolean;
}

export function MemoField(props: MemoFieldProps): ReactElement {
  const { target, label, isCramped, onFocusChange } = props;
  const field = useMemoSession(target);
  const status = useMemoStatus(field);
  const { t } = useTranslation();
  useEffect(() => () => onFocusChange(false), [onFocusChange]);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // Back hides the keyboard and leaves the focus, so the tabs and the pager would stay hidden.
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      Keyboard.dismiss();
      onFocusChange(false);
    });
    return () => subscription.remove();
  }, [onFocusChange]);

  return (
    <View className={`wide:flex-1 ${isCramped ? 'min-h-0 shrink grow' : 'shrink-0 grow'}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1.5">
        <Text capped variant="strong" className="max-w-full">
          {label}
        </Text>
        <FieldStatus status={status} />
      </View>
      <TextFrame
        isInvalid={status === 'unsendable'}
        className={isCramped ? 'h-13 grow' : 'h-28 grow'}
      >
        <MemoInput {...props} field={field} />
      </TextFrame>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {!isCramped && (
          <Text capped variant="small" tone="quiet" className="max-w-full">
            {t('student.audience')}
          </Text>
        )}
        <View className="max-w-full grow py-1">
          <MemoCounter field={field} />
        </View>
      </View>
      {!isCramped && <MemoByline target={target} onPutBack={field.putBack} />}
      {!isCramped && <OtherTexts target={target} onAdd={field.append} />}
    </View>
  );
}

export function ReadOnlyMemo({ target, label }: MemoProps): ReactElement {
  const { t } = useTranslation();
  const { memo } = useRecord(target.studentId, target.weekKey);

  return (
    <View className="gap-1.5 pb-3 wide:flex-1">
      <Text variant="strong">{label}</Text>
      <Text selectable tone={hasText(memo) ? 'ink' : 'quiet'}>
        {hasText(memo) ? memo : t('student.noMemo')}
      </Text>
      <MemoByline target={target} />
      <OtherTexts target={target} />
      <Notice icon="lock" text={t('records.roster.readOnly')} />
    </View>
  );
}
