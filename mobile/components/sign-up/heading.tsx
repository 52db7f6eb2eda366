import { useContext, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Caption,
  Icon,
  IconButton,
  Text,
  TextButton,
  type IconName,
} from '@/components/ui';
import { MembershipContext } from '@/hooks/session/account';
import type { LayoutFit } from '@/hooks/sign-up/layout-fit';

export interface HeadingProps {
  title: string;
  subtitle: string;
  /** Of the three that Welcome lists. A member who joins another department sees none. */
  step?: 1 | 2 | 3;
  /** Centres the heading under this icon. */
  emblem?: IconName;
  onBack?: () => void;
  /** Sits in the top corner, opposite Back. */
  corner?: ReactNode;
}

export function CornerLink(props: ComponentProps<typeof Button>): ReactElement {
  return <TextButton capped tone="snow" {...props} />;
}

export function Heading(props: HeadingProps & { fit: LayoutFit }): ReactElement {
  const { title, subtitle, emblem, onBack, corner } = props;
  const { isCramped, measure } = props.fit;
  const { t } = useTranslation();
  const step = useContext(MembershipContext) ? undefined : props.step;
  const isCentred = emblem && !isCramped;
  const alignment = isCentred ? 'text-center' : '';
  const hasBar = Boolean(onBack || corner || step);
  const isTitleInBar = isCramped && Boolean(onBack) && !corner;
  const titleText = (
    <Text
      capped
      role="heading"
      variant={isCramped ? 'heading' : 'display'}
      tone="snow"
      className={alignment}
    >
      {title}
    </Text>
  );
  return (
    <View className="grow">
      <View
        onLayout={measure('bar')}
        className={`flex-row items-center ${hasBar ? 'min-h-14' : 'h-3'}`}
      >
        {onBack && (
          <IconButton icon="chevronLeft" tone="snow" label={t('common.back')} onPress={onBack} />
        )}
        <View className={`flex-1 ${onBack ? '' : 'pl-3'}`}>
          {isTitleInBar
            ? titleText
            : step && (
                <Caption capped tone="snow">
                  {t('signUp.step', { number: step })}
                </Caption>
              )}
        </View>
        {corner}
      </View>
      <View className={`grow ${isCentred ? 'justify-center' : ''}`}>
        <View onLayout={measure('title')} className={`px-3 ${isCramped ? 'pb-3' : 'gap-1.5 pb-4'}`}>
          {isCentred && (
            <View className="mb-3 h-22 w-22 items-center justify-center self-center rounded-sheet border border-glass bg-glass">
              <Icon as={emblem} tone="snow" size={44} />
            </View>
          )}
          {!isTitleInBar && titleText}
          <Text capped variant={isCramped ? 'small' : 'body'} tone="snow" className={alignment}>
            {subtitle}
          </Text>
        </View>
      </View>
    </View>
  );
}
