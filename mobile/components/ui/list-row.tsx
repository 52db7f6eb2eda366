import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Caption, Text } from './text';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: 'action' | 'danger';
  unread?: boolean;
  /** Takes the chevron's place. In a row with onPress, it must not be a control itself. */
  trailing?: ReactNode;
  /** Shown under the title and detail. */
  children?: ReactNode;
  onPress?: () => void;
  /** Where a tap leads, in place of onPress. */
  href?: Href;
}

const ROW = '-mt-[1px] min-h-16 flex-row items-center gap-3 border-t border-line px-4 py-3';

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, icon, tone = 'action', unread, trailing, children, href } = props;
  const onPress = href ? () => router.navigate(href) : props.onPress;
  const { t } = useTranslation();
  const isDanger = tone === 'danger';
  const content = (
    <>
      {icon && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${isDanger ? 'bg-danger-soft' : 'bg-action-soft'}`}
        >
          <Icon as={icon} tone={tone} size={20} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={isDanger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {detail ? <Caption numberOfLines={3}>{detail}</Caption> : null}
        {children}
      </View>
      {unread && (
        <View
          role="img"
          aria-label={t('common.unread')}
          className="h-2.5 w-2.5 rounded-full bg-action"
        />
      )}
      {trailing ?? (onPress && !unread && <Icon as="chevronRight" tone="quiet" size={20} />)}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:bg-well`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
