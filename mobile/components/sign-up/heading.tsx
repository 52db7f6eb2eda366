import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSignOut } from '@/hooks/sign-out';

export interface HeadingProps {
  title: string;
  subtitle: string;
  step?: 1 | 2;
  /** Centres the heading under this icon. */
  emblem?: LucideIcon;
  onBack?: () => void;
  /** Sits in the top corner, opposite Back. */
  corner?: ReactNode;
}

export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Pressable
      role="button"
      onPress={() => void signOut()}
      className="min-h-11 justify-center rounded-input px-3 active:bg-glass"
    >
      <Text variant="label" tone="snow">
        {t('common.signOut.action')}
      </Text>
    </Pressable>
  );
}

export function Heading(props: HeadingProps & { isCramped: boolean }): ReactElement {
  const { title, subtitle, step, emblem, onBack, corner, isCramped } = props;
  const { t } = useTranslation();
  const alignment = emblem ? 'text-center' : '';
  return (
    <View className="grow">
      <View className="min-h-14 flex-row items-center">
        {onBack && (
          <IconButton icon={ChevronLeft} tone="snow" label={t('common.back')} onPress={onBack} />
        )}
        <View className={`flex-1 ${onBack ? '' : 'pl-3'}`}>
          {isCramped ? (
            <Text role="heading" variant="heading" tone="snow">
              {title}
            </Text>
          ) : (
            step && <Text tone="snow">{t('signUp.step', { number: step })}</Text>
          )}
        </View>
        {corner}
      </View>
      {isCramped ? (
        <Text variant="small" tone="snow" className="px-3 pb-3">
          {subtitle}
        </Text>
      ) : (
        <View className={`grow gap-1.5 px-3 ${emblem ? 'justify-center pb-14' : 'pb-4'}`}>
          {emblem && (
            <View className="mb-3 h-22 w-22 items-center justify-center self-center rounded-sheet border border-glass bg-glass">
              <Icon as={emblem} tone="snow" size={44} />
            </View>
          )}
          <Text role="heading" variant="display" tone="snow" className={alignment}>
            {title}
          </Text>
          <Text tone="snow" className={alignment}>
            {subtitle}
          </Text>
        </View>
      )}
    </View>
  );
}
