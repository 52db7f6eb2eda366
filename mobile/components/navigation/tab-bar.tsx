import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { COLUMN } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { feelTap } from '@/lib/haptics';
import type { common } from '@/locales/en';

const TABS: { route: string; name: keyof typeof common.tabs; icon: LucideIcon }[] = [
  { route: 'index', name: 'home', icon: House },
  { route: 'department', name: 'department', icon: LayoutGrid },
  { route: 'briefings', name: 'briefings', icon: MessagesSquare },
  { route: 'settings', name: 'settings', icon: Settings },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-t border-line bg-card">
      <View role="tablist" className={`${COLUMN} flex-row`}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const tone = selected ? 'action' : 'quiet';
          return (
            <Pressable
              key={route}
              role="tab"
              aria-selected={selected}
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
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
