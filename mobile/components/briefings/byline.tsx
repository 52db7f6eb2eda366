import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Icon, Text } from '@/components/ui';

interface BylineProps {
  parts: (string | undefined)[];
  isUrgent?: boolean;
}

export function Byline({ parts, isUrgent }: BylineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {isUrgent && (
        <View className="flex-row items-center gap-1 rounded-full bg-danger-soft px-2 py-0.5">
          <Icon as="triangleAlert" tone="danger" size={14} />
          <Text variant="label" tone="danger">
            {t('briefings.priority.urgent')}
          </Text>
        </View>
      )}
      <Caption className="shrink">{parts.filter(Boolean).join(' · ')}</Caption>
    </View>
  );
}
