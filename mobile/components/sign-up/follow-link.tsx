import { Redirect } from 'expo-router';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useMe } from '@/hooks/session/account';
import { useLinkedChurch } from '@/hooks/sign-up/churches';
import { chooseDepartment } from '@/stores/preferences';
import { session } from '@/stores/session';
import { usePinMemory } from '@/stores/sign-up';

/** Takes someone who is signed in to where her link leads, once the server has said whose it is. */
export function FollowLink(): ReactElement | null {
  const { t } = useTranslation();
  const { memberships } = useMe();
  const link = usePinMemory((memory) => memory.link);
  const { data, isFetching } = useLinkedChurch();
  const [isSkipped, setSkipped] = useState(false);
  const invitedId = data?.department?.id;
  // Teachers go on opening the app from the same message for years, when its key is long stale.
  const held = memberships.filter(({ departmentId, churchId }) =>
    invitedId ? departmentId === invitedId : churchId === link?.churchId,
  );
  const isMember = held.some(({ status }) => status === 'active');

  useEffect(() => () => void usePinMemory.setState({ isFollowingLink: !session.account }), []);
  useLayoutEffect(() => {
    if (isMember && invitedId) chooseDepartment(invitedId);
  }, [isMember, invitedId]);

  if (link?.as) return <Redirect href="/invite" />;
  if (!link?.key || !isFetching || isSkipped)
    return <Redirect href={isMember ? '/' : held.length > 0 ? '/waiting' : '/pin'} />;
  return isMember ? (
    <Button tone="brand" label={t('common.goHome')} onPress={() => setSkipped(true)} />
  ) : null;
}
