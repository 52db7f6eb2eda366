import { countCodePoints } from '@ministry-records/core';
import { memo, useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/announce';
import { problemMessage } from '@/hooks/ui/error-text';
import { useTextKeptOverReload } from '@/hooks/ui/typed-text';
import { IconButton } from './button';
import { Caption, Text } from './text';
import { TextFrame } from './text-frame';

type CounterProps = { text: string; limit: number };

export const Counter = memo(function Counter({ text, limit }: CounterProps): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  const excess = length - limit;
  return (
    <Caption capped tone={excess > 0 ? 'danger' : 'quiet'} className="text-right">
      {excess > 0 && `${t('common.overLimit', { excess })} · `}
      {`${length.toLocaleString('en')} / ${limit.toLocaleString('en')}`}
    </Caption>
  );
});

interface TextFieldProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  error?: string;
  hint?: string;
  /** Shows a counter. Text past the limit is never cut: maxLength would break Hangul. */
  limit?: number;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, limit, secureTextEntry, className, ref, ...box } = props;
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);
  const keptAs = secureTextEntry ? null : label;
  const onChangeText = useTextKeptOverReload(keptAs, box.value, box.onChangeText);
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <TextFrame isInvalid={!!error} className={className ?? (box.multiline ? 'min-h-32' : '')}>
        <TextFrame.Input
          {...box}
          aria-label={label}
          ref={ref as Ref<never>}
          onChangeText={onChangeText}
          secureTextEntry={secureTextEntry && !revealed}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eyeOff' : 'eye'}
            tone="quiet"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </TextFrame>
      {error ? (
        <Caption role="alert" tone="danger">
          {error}
        </Caption>
      ) : (
        hint && <Caption>{hint}</Caption>
      )}
      {limit !== undefined && <Counter text={box.value ?? ''} limit={limit} />}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A TextField in a react-hook-form form whose resolver is one of core's schemas. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message ? problemMessage(error.message) : props.error}
    />
  );
}
