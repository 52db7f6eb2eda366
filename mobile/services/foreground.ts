import { AppState } from 'react-native';

function onAppState(isActive: boolean, handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if ((state === 'active') === isActive) handler();
  });
  return () => subscription.remove();
}

export const onForeground = (handler: () => void): (() => void) => onAppState(true, handler);

export const onBackground = (handler: () => void): (() => void) => onAppState(false, handler);
