import { router, usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import {
  useHasWaitingWrites,
  useRefusedWrites,
  useSyncTrouble,
  useUnsendableDrafts,
} from '@/hooks/records/outbox';
import { useAccount } from '@/hooks/session/account';
import { useWatched } from '@/hooks/session/watched';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useIsShown } from '@/hooks/ui/shown';
import { useConnection } from '@/stores/connection';

const STRIP = 'flex-row items-center justify-center gap-2 bg-banner px-4 py-1.5';

interface Strip {
  icon: LucideIcon;
  text: string;
  onPress?: () => void;
}

function StripView({ icon, text, onPress }: Strip): ReactElement {
  const words = (
    <>
      <Icon as={icon} tone="snow" size={16} />
      <Text capped variant="small" tone="snow" className="shrink">
        {text}
      </Text>
    </>
  );
  if (!onPress) return <View className={STRIP}>{words}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${STRIP} min-h-11 active:opacity-70`}>
      {words}
    </Pressable>
  );
}

const openNotSaved = (): void => router.navigate('/not-saved');

/** Sits under the screen, not over it, so that rows stay under the finger when it appears. */
export function SyncBanner({ linksToNotSaved }: { linksToNotSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { sender } = useAccount();
  const online = useConnection((connection) => connection.online);
  const trouble = useSyncTrouble();
  const notSaved = useRefusedWrites().length + useUnsendableDrafts().length;

  // A briefing is never sent by itself, so beside one the banner promises only what is queued.
  const hasDrafts = useWatched(
    ['messageDrafts'],
    ({ messageDrafts }) => messageDrafts.all().length > 0,
  );
  const isBesideBriefings = usePathname().startsWith('/briefing') || hasDrafts;
  const willSync = useHasWaitingWrites(isBesideBriefings) || !isBesideBriefings;

  const strips: Strip[] = [];
  if (linksToNotSaved && notSaved > 0) {
    const text = t('sync.notSaved.banner', { count: notSaved });
    strips.push({ icon: CircleAlert, text, onPress: openNotSaved });
  }
  if (!online) {
    strips.push({ icon: WifiOff, text: t(willSync ? 'common.offlineBanner' : 'errors.offline') });
  } else if (trouble && trouble !== 'offline') {
    strips.push({ icon: RefreshCw, text: t('records.syncTrouble'), onPress: sender.hurry });
  }
  useAnnouncement(useIsShown() ? strips.map(({ text }) => text).join(' ') : '');

  return (
    <View aria-live="polite">
      {strips.map((strip) => (
        <StripView key={strip.text} {...strip} />
      ))}
    </View>
  );
}
