import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, ScrollBody } from '@/components/ui';
import { useLayoutFit } from '@/hooks/sign-up/layout-fit';
import { useColors } from '@/hooks/ui/colors';
import { Heading, type HeadingProps } from './heading';

const MARGIN = 12;

interface FrameProps extends HeadingProps {
  children: ReactNode;
  /** The main button. It stays in view, above the keyboard. */
  action?: ReactNode;
  /** Lesser ways on, at the foot of the card. They scroll with it when room is short. */
  links?: ReactNode;
}

/** Every sign-up screen: a heading on the gradient, and a card within the thumb's reach. */
export function Frame({ children, action, links, ...heading }: FrameProps): ReactElement {
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fit = useLayoutFit();
  const { isCramped, measure } = fit;
  const pinsLinks = Boolean(action) && !isCramped;

  return (
    // White text needs the dark end: from the middle colour on, its contrast is under 4.5.
    <Gradient
      colors={[colors['dawn-start'], colors['dawn-middle'], colors['dawn-end']]}
      locations={[0, 0.8, 1]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      className="flex-1"
    >
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="flex-1 justify-center"
          style={{
            paddingTop: top,
            paddingBottom: Math.max(bottom, MARGIN),
            paddingLeft: left + MARGIN,
            paddingRight: right + MARGIN,
          }}
        >
          <View
            onLayout={measure('screen')}
            className="w-full max-w-form flex-1 self-center overflow-hidden rounded-b-sheet wide:max-h-[860px]"
          >
            <ScrollBody className="">
              <Heading {...heading} fit={fit} />
              <View
                onLayout={measure('card')}
                className="gap-3 rounded-t-sheet bg-card px-5 pb-3 pt-5"
              >
                {children}
                {!pinsLinks && links}
              </View>
            </ScrollBody>
            {action ? (
              <View
                onLayout={measure('foot')}
                className={`-mt-[1px] gap-2.5 border-t bg-card px-5 ${isCramped ? 'border-line pb-4 pt-3' : `border-card pt-1 ${links ? 'pb-3' : 'pb-5'}`}`}
              >
                {action}
                {pinsLinks && links}
              </View>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Gradient>
  );
}
