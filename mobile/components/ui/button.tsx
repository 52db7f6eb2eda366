import { createButton } from '@gluestack-ui/core/button/creator';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { useColors } from '@/hooks/ui/colors';
import { copyText } from '@/lib/clipboard';
import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

// Written as JSX here, so that NativeWind sees the class names that gluestack passes on.
function Root(props: PressableProps): ReactElement {
  return <Pressable {...props} />;
}

const Base = createButton({ Root, Text, Group: View, Spinner: ActivityIndicator, Icon: View });

const FILLS = { action: 'bg-action', brand: 'bg-brand', danger: 'bg-danger', snow: '' };

const SHAPES = {
  solid: 'min-h-14 rounded-card px-5 py-2',
  outline: 'min-h-12 rounded-card border border-outline bg-card px-4 py-2',
  plain: 'min-h-11 rounded-input px-3 py-1',
};

interface ButtonProps {
  label: string;
  onPress?: () => void;
  /** Where a tap leads, in place of onPress. */
  href?: Href;
  variant?: keyof typeof SHAPES;
  tone?: keyof typeof FILLS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a bar that does not scroll. See Text. */
  capped?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'solid', tone = 'action', icon, busy = false } = props;
  const { href, disabled = false, capped, className = '' } = props;
  const colors = useColors();
  const isSolid = variant === 'solid';
  const ink = isSolid ? 'on-action' : tone;
  return (
    <Base
      onPress={() => (href ? router.navigate(href) : onPress?.())}
      isDisabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 active:opacity-70 ${SHAPES[variant]} ${isSolid ? FILLS[tone] : ''} ${disabled ? 'opacity-50' : 'opacity-100'} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon as={icon} tone={ink} size={20} />
      )}
      <Text variant="strong" tone={ink} capped={capped} className="shrink text-center">
        {label}
      </Text>
    </Base>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, tone, disabled } = props;
  return (
    <Base
      aria-label={label}
      onPress={() => onPress()}
      isDisabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-30' : 'opacity-100'}`}
    >
      <Icon as={icon} tone={tone} size={24} />
    </Base>
  );
}

export function TextButton(props: ButtonProps): ReactElement {
  return <Button variant="plain" {...props} />;
}

export function CopyButton({ text, label }: { text: string; label?: string }): ReactElement {
  const { t } = useTranslation();
  return <TextButton label={label ?? t('records.copy')} onPress={() => copyText(text)} />;
}
