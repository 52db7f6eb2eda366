import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { leaveScreen } from '@/lib/navigation';
import { IconButton } from './button';
import { usePullToRefresh } from './pull-to-refresh';
import { Text } from './text';

export const COLUMN = 'w-full max-w-column self-center';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen has no Back. */
  isTab?: boolean;
  /** Sits at the end of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, isTab, action, footer, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground">
      <View className="bg-card" style={{ paddingTop: insets.top }}>
        <View
          className={`${COLUMN} min-h-14 flex-row items-center py-1.5 pr-2 ${isTab ? 'pl-5' : 'pl-1'}`}
        >
          {!isTab && (
            <IconButton icon="chevronLeft" label={t('common.back')} onPress={leaveScreen} />
          )}
          <View className="flex-1">
            <Text capped role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text capped variant="small" tone="quiet" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
      </View>
      <View className={`${COLUMN} flex-1`}>{children}</View>
      {footer ? (
        <View className="border-t border-line bg-card">
          <View className={COLUMN}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const ROOM_FOR_LABEL = 36;

interface ScrollBodyProps {
  className?: string;
  children: ReactNode;
  onRefresh?: () => unknown;
}

export function ScrollBody(props: ScrollBodyProps): ReactElement {
  const { children, onRefresh, className = 'gap-3 p-4' } = props;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // iOS leaves a field where it is when the keyboard shrinks the view around it.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (!content.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          content.current,
          (_, y) => scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) }),
          // A field in the screen's footer is outside the scroller, and in view already.
          () => undefined,
        );
      });
      return () => subscription.remove();
    }, []),
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      bounces={!!onRefresh}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerClassName="grow"
    >
      <View ref={content} collapsable={false} className={`grow ${className}`}>
        {children}
      </View>
    </ScrollView>
  );
}

export function ScrollScreen(props: ScreenProps & ScrollBodyProps): ReactElement {
  return (
    <Screen {...props}>
      <ScrollBody {...props} />
    </Screen>
  );
}

export function AboveHomeBar(props: ViewProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const style = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return <View className="flex-1 bg-card" style={style} {...props} />;
}
