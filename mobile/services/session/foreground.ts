import { AppState } from 'react-native';

function onAppState(isActive: boolean, handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) handler();
  });
  return () => subscription.remove();
}

export const onForeground = (handler: () => void): (() => void) => onAppState(true, handler);

export const onBackground = (handler: () => void): (() => void) => onAppState(false, handler);

/** Also true while the state is still unknown, as it is at launch on iOS. */
export const isInFront = (): boolean => AppState.currentState !== 'background';
