import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/account';
import { useNotSavedCount, useSyncTrouble } from '@/hooks/outbox';
import { useConnection } from '@/stores/connection';

const STRIP = 'flex-row items-center justify-center gap-2 bg-banner px-4 py-1.5';

function Words({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <>
      <Icon as={icon} tone="snow" size={16} />
      <Text capped variant="small" tone="snow" className="shrink">
        {text}
      </Text>
    </>
  );
}

/** Sits under the screen, not over it, so that rows stay under the finger when it appears. */
export function SyncBanner({ linksToNotSaved }: { linksToNotSaved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { courier } = useAccount();
  const online = useConnection((connection) => connection.online);
  const trouble = useSyncTrouble();
  const count = useNotSavedCount();
  return (
    <View aria-live="polite">
      {count > 0 && linksToNotSaved && (
        <Pressable
          role="button"
          onPress={() => router.navigate('/not-saved')}
          className={`${STRIP} min-h-11 active:opacity-70`}
        >
          <Words icon={CircleAlert} text={t('sync.notSaved.banner', { count })} />
        </Pressable>
      )}
      {!online && (
        <View className={STRIP}>
          <Words icon={WifiOff} text={t('common.offlineBanner')} />
        </View>
      )}
      {online && trouble && trouble !== 'offline' && (
        <Pressable
          role="button"
          onPress={courier.hurry}
          className={`${STRIP} min-h-11 active:opacity-70`}
        >
          <Words icon={RefreshCw} text={t('records.syncTrouble')} />
        </Pressable>
      )}
    </View>
  );
}
