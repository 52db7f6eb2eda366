import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/announce';
import { failureMessage } from '@/hooks/ui/error-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const GROUNDS = { action: 'bg-action-soft', absent: 'bg-absent-soft', danger: 'bg-danger-soft' };

interface NoticeProps {
  text: string;
  tone?: keyof typeof GROUNDS;
  icon?: IconName;
  capped?: boolean;
}

export function Notice({ text, tone = 'action', icon, capped }: NoticeProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? text : null, true);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'assertive' : undefined}
      className={`flex-row items-center gap-2.5 rounded-input p-3 ${GROUNDS[tone]}`}
    >
      <Icon as={icon ?? (isAlert ? 'circleAlert' : 'info')} tone={tone} size={20} />
      <Text variant="small" capped={capped} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Why a request failed, or nothing when it did not. */
export function FailureNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" text={failureMessage(error)} /> : null;
}
