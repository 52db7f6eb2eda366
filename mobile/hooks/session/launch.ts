import '@/i18n';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useAppFonts } from '@/lib/fonts';
import { forgetEarlierInstall } from '@/services/api/token-vault';
import { succeeds } from '@/services/session/storage';
import { watchConnection } from '@/stores/connection';
import { device } from '@/stores/device';
import { dismissDialog } from '@/stores/dialog';
import { loadPreferences } from '@/stores/preferences';
import { session, watchSession } from '@/stores/session';
import { usePinMemory } from '@/stores/sign-up';
import { watchBrowser } from '@/stores/watch-browser';
import { applyLanguage, followLanguage } from './language';

function watchPhone(): () => void {
  if (Platform.OS === 'web') watchBrowser();
  const stops = [
    followLanguage(),
    watchConnection(() => void succeeds(device.transport('health', {}))),
    watchSession(),
    session.state.subscribe(dismissDialog),
  ];
  return () => stops.forEach((stop) => stop());
}

async function readDisk(): Promise<void> {
  await forgetEarlierInstall();
  await Promise.all([loadPreferences(), usePinMemory.persist.rehydrate()]);
  applyLanguage();
  await session.resume();
}

/** True once the phone's disk has been read. It waits for no answer from the API. */
export function useLaunch(): boolean {
  const hasFonts = useAppFonts();
  const [launch, setLaunch] = useState<'reading' | 'ready' | Error>('reading');

  useEffect(() => {
    readDisk().then(
      () => setLaunch('ready'),
      (cause: unknown) => setLaunch(new Error('Could not read the disk', { cause })),
    );
  }, []);
  useEffect(() => (launch === 'ready' ? watchPhone() : undefined), [launch]);

  if (launch instanceof Error) throw launch;
  return launch === 'ready' && hasFonts;
}
