import regularFont from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import strongFont from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { FontDisplay, useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/theme';
import { onBackground, onForeground } from '@/services/foreground';
import { succeeds } from '@/services/storage';
import { onReconnect, watchConnection } from '@/stores/connection';
import { device } from '@/stores/device';
import { dismissDialog } from '@/stores/dialog';
import { loadPreferences } from '@/stores/preferences';
import { session } from '@/stores/session';
import { usePinMemory } from '@/stores/sign-up';
import { applyLanguage, followLanguage } from './language';

const FONT_FILES = {
  [FONTS.regular]: { uri: regularFont, display: FontDisplay.SWAP },
  [FONTS.strong]: { uri: strongFont, display: FontDisplay.SWAP },
};

function catchUp(): void {
  session.account?.courier.hurry();
  void session.account?.rereadMe();
}

function watchPhone(): () => void {
  const stops = [
    followLanguage(),
    watchConnection(() => void succeeds(device.transport('health', {}))),
    onReconnect(catchUp),
    onForeground(catchUp),
    onBackground(() => void session.account?.drafts.queueAll()),
    session.subscribe(dismissDialog),
  ];
  return () => stops.forEach((stop) => stop());
}

/** True once the phone's disk has been read. It waits for no network. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launch, setLaunch] = useState<'reading' | 'ready' | Error>('reading');

  useEffect(() => {
    Promise.all([loadPreferences(), usePinMemory.persist.rehydrate()])
      .then(applyLanguage)
      .then(() => session.resume())
      .then(
        () => setLaunch('ready'),
        (cause: unknown) => setLaunch(new Error('Could not read the disk', { cause })),
      );
  }, []);
  useEffect(() => (launch === 'ready' ? watchPhone() : undefined), [launch]);

  if (launch instanceof Error) throw launch;
  // A browser downloads the fonts, and swaps them in when they come.
  return launch === 'ready' && (Platform.OS === 'web' || fontsLoaded || fontError !== null);
}
