import { LIMITS } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Counter, TextFrame } from '@/components/ui';
import { useMemoText } from '@/hooks/records/memo-editor';
import { useAfterPaint } from '@/hooks/ui/after-paint';
import type { MemoSession } from '@/services/records/write/memo-session';

// Only these two follow the text, so that a key renders little before it is painted.

export interface FocusProps {
  autoFocus: boolean;
  onFocusChange: (focused: boolean) => void;
}

export function MemoInput(props: FocusProps & { field: MemoSession; label: string }): ReactElement {
  const { field, label, autoFocus, onFocusChange } = props;
  const { t } = useTranslation();
  return (
    <TextFrame.Input
      multiline
      autoFocus={autoFocus}
      aria-label={label}
      placeholder={t('student.memoPlaceholder')}
      autoComplete="off"
      value={useMemoText(field)}
      onChangeText={(text) => field.type(text)}
      onFocus={() => {
        field.focus();
        onFocusChange(true);
      }}
      onBlur={() => {
        void field.blur();
        onFocusChange(false);
      }}
    />
  );
}

export function MemoCounter({ field }: { field: MemoSession }): ReactElement {
  return <Counter text={useAfterPaint(useMemoText(field))} limit={LIMITS.memo} />;
}
