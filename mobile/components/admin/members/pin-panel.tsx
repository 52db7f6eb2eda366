import { shownName, type Department } from '@ministry-records/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIssuePin } from '@/hooks/admin/departments';
import { useMembership } from '@/hooks/session/account';
import { useChurchById } from '@/hooks/sign-up/churches';
import { failureMessage } from '@/hooks/ui/error-text';
import { joinLink } from '@/lib/links';
import { isRefusal } from '@/services/api/api-error';
import { confirmDestructive } from '@/stores/dialog';
import { JoinQrCode } from './join-qr-code';
import { PinState } from './pin-state';
import { SecretCard } from './secret-card';
import { ShareBar, TextToShare } from './shared-message';

function Invitation({ pin }: { pin: string }): ReactElement {
  const { t } = useTranslation();
  const { churchId, churchName, departmentName } = useMembership();
  const church = useChurchById(churchId).data;
  const link = joinLink(churchId);
  const message = t('members.pin.message', {
    church: church ? shownName(church) : churchName,
    ...{ department: departmentName, link, pin },
  });
  return (
    <Screen
      title={t('members.pin.invite')}
      subtitle={departmentName}
      footer={<ShareBar label={t('members.share.invitation')} message={message} />}
    >
      <ScrollBody>
        <SecretCard label={t('members.pin.label')} secret={pin} testID="new-pin">
          <JoinQrCode link={link} />
        </SecretCard>
        <TextToShare message={message} />
      </ScrollBody>
    </Screen>
  );
}

export function PinPanel({ department }: { department: Department }): ReactElement {
  const { t } = useTranslation();
  const issue = useIssuePin();
  const { name, churchId, pinUpdatedAt, pinGuard } = department;
  if (issue.data) return <Invitation pin={issue.data.pin} />;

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

  const footer = (
    <View className="gap-2 px-4 py-3">
      {issue.error && (
        <Notice
          capped
          tone="danger"
          text={isRefusal(issue.error) ? failureMessage(issue.error) : t('members.pin.unconfirmed')}
        />
      )}
      <Button
        capped
        label={t(pinUpdatedAt ? 'members.pin.regenerate' : 'members.pin.issue')}
        busy={issue.isPending}
        onPress={askAndIssue}
      />
    </View>
  );
  return (
    <Screen title={t('members.pin.invite')} subtitle={name} footer={footer}>
      <ScrollBody>
        {/* A keyboard can scroll only what holds something to focus. */}
        <Card tabIndex={0} className="gap-1 p-4">
          <Text>{t('members.pin.explanation')}</Text>
          <PinState department={department} />
        </Card>
        {pinGuard && (
          <Notice tone="absent" icon={ShieldAlert} text={t(`members.pin.guards.${pinGuard}`)} />
        )}
        {pinUpdatedAt && (
          <Card className="items-center gap-3 p-4">
            <JoinQrCode link={joinLink(churchId)} />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
