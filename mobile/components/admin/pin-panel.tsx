import type { Department } from '@ministry-records/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '@/components/sync/copy-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIssuePin } from '@/hooks/departments';
import { confirmDestructive } from '@/stores/dialog';
import { PinState } from './pin-state';

function FreshPin({ pin }: { pin: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="alert" className="items-center gap-3 p-6">
      <Text variant="label" tone="quiet">
        {t('members.pin.fresh')}
      </Text>
      <Text testID="new-pin" selectable variant="display" className="tracking-[8px]">
        {pin}
      </Text>
      <Text className="text-center">{t('members.pin.shownOnce')}</Text>
      <CopyButton text={pin} />
    </Card>
  );
}

export function PinPanel({ department }: { department: Department }): ReactElement {
  const { t } = useTranslation();
  const issue = useIssuePin();
  const { pinUpdatedAt, pinGuard } = department;
  if (issue.data) return <FreshPin pin={issue.data.pin} />;

  async function askAndIssue(): Promise<void> {
    const isSure =
      !pinUpdatedAt ||
      (await confirmDestructive(
        t('members.pin.regenerateTitle'),
        t('members.pin.regenerateHint'),
        t('members.pin.regenerate'),
      ));
    if (isSure) issue.mutate(undefined);
  }

  return (
    <>
      <Card className="gap-1 p-4">
        <Text>{t('members.pin.explanation')}</Text>
        <PinState department={department} />
      </Card>
      {pinGuard && (
        <Notice tone="absent" icon={ShieldAlert} text={t(`members.pin.guards.${pinGuard}`)} />
      )}
      <FailureNotice error={issue.error} />
      <Button
        label={t(pinUpdatedAt ? 'members.pin.regenerate' : 'members.pin.issue')}
        busy={issue.isPending}
        onPress={askAndIssue}
      />
    </>
  );
}
