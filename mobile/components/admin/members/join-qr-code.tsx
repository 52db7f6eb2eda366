import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '@/components/ui/text';

/** Black on white in the dark look too, since some cameras read no other. */
export function JoinQrCode({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View role="img" aria-label={t('members.pin.qr')} className="overflow-hidden rounded-card">
        <QRCode value={link} size={216} quietZone={24} />
      </View>
      <Text variant="small" tone="quiet" className="max-w-full text-center">
        {t('members.pin.qrHint')}
      </Text>
    </>
  );
}
