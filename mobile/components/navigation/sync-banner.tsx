import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Caption, Icon, type IconName } from '@/components/ui';
import { useNotSaved } from '@/hooks/records/records';
import { useAccount } from '@/hooks/session/account';
import { useWatched } from '@/hooks/session/watched';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useIsShown } from '@/hooks/ui/shown';
import { useConnection } from '@/stores/connection';

type StripProps = { icon: IconName; text: string; onPress?: () => void };

function Strip({ icon, text, onPress }: StripProps): ReactElement {
  useAnnouncement(useIsShown() ? text : null, true);
  return (
    <Pressable
      role={onPress && 'button'}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 bg-banner px-4 py-1.5 ${onPress ? 'min-h-11 active:opacity-70' : ''}`}
    >
      <Icon as={icon} tone="snow" size={16} />
      <Caption capped tone="snow" className="shrink">
        {text}
      </Caption>
    </Pressable>
  );
}

const openNotSaved = (): void => router.navigate('/not-saved');

/** Sits under the screen, not over it, so that rows stay under the finger when it appears. */
export function SyncBanner({ routeName }: { routeName: string }): ReactElement {
  const { t } = useTranslation();
  const { sender, outbox, messageDrafts } = useAccount();
  const online = useConnection((connection) => connection.online);
  const trouble = useWatched(['sender'], () => sender.trouble);
  const count = Object.values(useNotSaved()).flat().length;
  // A briefing is never sent by itself, so beside one the banner promises only what is queued.
  const willSync = useWatched(['outbox', 'messageDrafts'], () => {
    const isBesideBriefings = routeName.startsWith('briefing') || messageDrafts.all().length > 0;
    return !isBesideBriefings || !outbox.sendable().next().done;
  });

  return (
    <View aria-live="polite">
      {routeName !== 'not-saved' && count > 0 && (
        <Strip
          icon="circleAlert"
          text={t('sync.notSaved.banner', { count })}
          onPress={openNotSaved}
        />
      )}
      {!online && (
        <Strip icon="wifiOff" text={t(willSync ? 'common.offlineBanner' : 'errors.offline')} />
      )}
      {online && trouble && trouble !== 'offline' && (
        <Strip icon="refreshCw" text={t('records.syncTrouble')} onPress={sender.hurry} />
      )}
    </View>
  );
}
