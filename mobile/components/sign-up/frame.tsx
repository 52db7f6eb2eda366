import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/ui/gradient';
import { useColors } from '@/hooks/colors';
import { Heading, type HeadingProps } from './heading';

/** Below this height, as with the keyboard up, the heading shrinks and only the button is pinned. */
const ROOMY_HEIGHT = 540;
const ROOM_FOR_LABEL = 36;

interface FrameProps extends HeadingProps {
  children: ReactNode;
  /** The main button. It stays in view, above the keyboard. */
  action?: ReactNode;
  /** Lesser ways on, at the foot of the card. */
  links?: ReactNode;
}

/** Every sign-up screen: a heading on the gradient, and a card within the thumb's reach. */
export function Frame({ children, action, links, ...heading }: FrameProps): ReactElement {
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(window.height);
  const isCramped = height / window.fontScale < ROOMY_HEIGHT;
  const pinsLinks = Boolean(action) && !isCramped;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // iOS leaves a field where it is when the keyboard shrinks the view around it.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) }),
      );
    });
    return () => subscription.remove();
  }, [isFocused]);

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
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.height && setHeight(nativeEvent.layout.height)
          }
          className="flex-1 justify-center"
          style={{
            paddingTop: top,
            paddingBottom: isCramped ? 8 : Math.max(bottom, 16),
            paddingLeft: left + 12,
            paddingRight: right + 12,
          }}
        >
          <View className="w-full max-w-form flex-1 self-center wide:max-h-[860px]">
            <ScrollView
              ref={scroller}
              keyboardShouldPersistTaps="handled"
              bounces={false}
              overScrollMode="never"
              contentContainerClassName="grow"
            >
              <View ref={content} collapsable={false} className="grow">
                <Heading {...heading} isCramped={isCramped} />
                <View
                  className={`gap-3 bg-card px-5 pt-5 ${action ? 'rounded-t-sheet pb-1' : 'rounded-sheet pb-3'}`}
                >
                  {children}
                  {!pinsLinks && links}
                </View>
              </View>
            </ScrollView>
            {action ? (
              <View
                className={`-mt-[1px] gap-2.5 rounded-b-sheet bg-card px-5 pt-3 ${pinsLinks && links ? 'pb-3' : 'pb-5'}`}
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
