import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Caption, Text } from './text';

const MARKS = { radio: ['circle', 'circleCheck'], checkbox: ['square', 'squareCheck'] } as const;

const CHOSEN = { action: 'border-action bg-action-soft', brand: 'border-brand bg-brand-soft' };

interface ChoiceProps {
  title: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
  role?: keyof typeof MARKS;
  tone?: keyof typeof CHOSEN;
  /** Takes the place of the radio or checkbox mark. */
  icon?: IconName;
  disabled?: boolean;
}

export function Choice(props: ChoiceProps): ReactElement {
  const { title, detail, checked, onPress, icon, disabled } = props;
  const { role = 'radio', tone = 'action' } = props;
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-input border px-4 py-2 active:opacity-70 ${checked ? CHOSEN[tone] : 'border-line bg-card'}`}
    >
      <View className="flex-1">
        <Text variant={checked ? 'strong' : 'body'}>{title}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      <Icon as={icon ?? MARKS[role][checked ? 1 : 0]} tone={checked ? tone : 'quiet'} />
    </Pressable>
  );
}

interface FieldGroupProps {
  title: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** Titles choices, which draw their own frames and so need no card. */
export function FieldGroup(props: FieldGroupProps): ReactElement {
  const { title, role = 'radiogroup', children } = props;
  return (
    <View role={role} aria-label={title} className="gap-2">
      <Text variant="label" tone="quiet" className="px-1 pt-2">
        {title}
      </Text>
      {children}
    </View>
  );
}
