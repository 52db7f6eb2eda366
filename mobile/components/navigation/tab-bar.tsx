import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { COLUMN, Icon, Text, type IconName } from '@/components/ui';
import { useUnreadBriefings } from '@/hooks/briefings/briefings';
import { feelTap } from '@/lib/haptics';
import type { common } from '@/locales/en';

const TABS: { route: string; name: keyof typeof common.tabs; icon: IconName }[] = [
  { route: 'index', name: 'home', icon: 'house' },
  { route: 'department', name: 'department', icon: 'layoutGrid' },
  { route: 'briefings', name: 'briefings', icon: 'messagesSquare' },
  { route: 'settings', name: 'settings', icon: 'settings' },
];

const LARGEST_COUNT = 9;
const BADGE_ID = 'unread-count';

function UnreadBadge({ shown }: { shown: string }): ReactElement {
  return (
    <View
      id={BADGE_ID}
      testID="unread-count"
      className="absolute left-1/2 top-[5px] ml-[6px] h-[18px] min-w-[18px] items-center justify-center rounded-full bg-action px-[5px]"
    >
      <Text
        variant="label"
        tone="on-action"
        allowFontScaling={false}
        className="!text-[13px] !leading-[18px]"
      >
        {shown}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadBriefings().items?.length ?? 0;
  const unread = count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : String(count);
  return (
    <View className="border-t border-line bg-card">
      <View role="tablist" className={`${COLUMN} flex-row`}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'action' : 'quiet';
          const hasBadge = name === 'briefings' && count > 0;
          return (
            <Pressable
              key={route}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={selected}
              aria-describedby={hasBadge ? BADGE_ID : undefined}
              accessibilityHint={
                hasBadge ? t('briefings.box.unreadCount', { number: unread }) : undefined
              }
              onPress={() => {
                feelTap();
                navigation.navigate(route);
              }}
              className="min-h-14 flex-1 items-center pb-1.5 active:opacity-70"
            >
              <View
                className={`mb-1.5 h-[3px] w-8 rounded-full ${selected ? 'bg-action' : 'bg-transparent'}`}
              />
              <Icon as={icon} tone={tone} />
              <Text
                variant={selected ? 'label' : 'small'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className="web:text-[13px] web:leading-[20px]"
              >
                {t(`common.tabs.${name}`)}
              </Text>
              {hasBadge && <UnreadBadge shown={unread} />}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
