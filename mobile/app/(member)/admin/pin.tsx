import { shownName, type Department, type ReplyOf } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { PinState } from '@/components/admin/members/pin-state';
import { SecretCard, ShareBar, TextToShare } from '@/components/admin/members/sharing';
import {
  Caption,
  Card,
  CopyButton,
  LoadingScreen,
  Notice,
  ScrollScreen,
  SubmitBar,
  Text,
} from '@/components/ui';
import { useDepartment } from '@/hooks/admin/department';
import { useMembership } from '@/hooks/session/account';
import { useCall } from '@/hooks/session/requests';
import { useChurchOfLink } from '@/hooks/sign-up/churches';
import { failureMessage } from '@/hooks/ui/error-text';
import { joinPath, webLink } from '@/lib/links';
import { isRefusal } from '@/services/api/api-error';
import { confirmDestructive } from '@/stores/dialog';

/** Black on white in the dark look too, since some cameras read no other. */
function JoinQrCode({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View role="img" aria-label={t('members.pin.qr')} className="overflow-hidden rounded-card">
        <QRCode value={link} size={216} quietZone={24} />
      </View>
      <Caption className="max-w-full text-center">{t('members.pin.qrHint')}</Caption>
    </>
  );
}

function Invitation({ pin, invitationKey: key }: ReplyOf<'regeneratePin'>): ReactElement {
  const { t } = useTranslation();
  const { churchId, churchName, departmentName } = useMembership();
  const church = useChurchOfLink({ churchId }).data;
  const link = webLink(joinPath({ churchId, key }));
  const message = t('members.pin.message', {
    church: church ? shownName(church) : churchName,
    ...{ department: departmentName, link, pin },
  });
  return (
    <ScrollScreen
      title={t('members.pin.invite')}
      subtitle={departmentName}
      footer={<ShareBar label={t('members.share.invitation')} message={message} />}
    >
      <SecretCard label={t('members.pin.label')} secret={pin} testID="new-pin">
        <JoinQrCode link={link} />
      </SecretCard>
      <TextToShare message={message} />
    </ScrollScreen>
  );
}

function PinPanel({ department }: { department: Department }): ReactElement {
  const { t } = useTranslation();
  const issue = useCall('regeneratePin');
  const { name, churchId, pinUpdatedAt, pinGuard, invitationGuarded } = department;
  const link = webLink(joinPath({ churchId, key: department.invitationKey }));
  if (issue.data) return <Invitation {...issue.data} />;

  async function askAndIssue(): Promise<void> {
    const isSure =
      !pinUpdatedAt ||
      (await confirmDestructive(
        t('members.pin.regenerateTitle'),
        t('members.pin.regenerateHint'),
        t('members.pin.regenerate'),
      ));
    if (isSure) issue.mutate({ params: { id: department.id } });
  }

  const footer = (
    <SubmitBar
      label={t(pinUpdatedAt ? 'members.pin.regenerate' : 'members.pin.issue')}
      busy={issue.isPending}
      onPress={askAndIssue}
    >
      {issue.error && (
        <Notice
          capped
          tone="danger"
          text={isRefusal(issue.error) ? failureMessage(issue.error) : t('members.pin.unconfirmed')}
        />
      )}
    </SubmitBar>
  );
  return (
    <ScrollScreen title={t('members.pin.invite')} subtitle={name} footer={footer}>
      {/* A keyboard can scroll only what holds something to focus. */}
      <Card tabIndex={0} className="gap-1 p-4">
        <Text>{t('members.pin.explanation')}</Text>
        <PinState {...department} />
      </Card>
      {pinGuard && (
        <Notice
          tone="absent"
          icon="shieldAlert"
          text={t(`members.pin.guards.${invitationGuarded ? pinGuard : 'withoutLink'}`)}
        />
      )}
      {pinUpdatedAt && (
        <Card className="items-center gap-3 p-4">
          <JoinQrCode link={link} />
          <CopyButton text={link} label={t('members.pin.copyLink')} />
        </Card>
      )}
    </ScrollScreen>
  );
}

export default function DepartmentPinScreen(): ReactElement {
  const { t } = useTranslation();
  const department = useDepartment();
  if (!department.data) return <LoadingScreen title={t('members.pin.invite')} query={department} />;
  return <PinPanel key={department.data.id} department={department.data} />;
}
