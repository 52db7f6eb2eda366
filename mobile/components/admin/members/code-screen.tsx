import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ScrollScreen, SubmitBar, Text } from '@/components/ui';
import { useChange } from '@/hooks/session/requests';
import { SecretCard, ShareBar, TextToShare } from './sharing';

interface CodeScreenProps {
  kind: 'resetCode' | 'ministerInvite';
  /** Whom or what the code is for. */
  name: string;
  makeCode: () => Promise<string>;
  messageFor: (code: string) => string;
}

/** Says what a code allows, makes it once she confirms, and offers it as a message. */
export function CodeScreen({ kind, name, makeCode, messageFor }: CodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const make = useChange(makeCode);
  const code = make.data;
  const footer = code ? (
    <ShareBar label={t('members.share.code')} message={messageFor(code)} />
  ) : (
    <SubmitBar
      label={t(`members.${kind}.confirm`)}
      change={make}
      onPress={() => make.mutate(undefined)}
    />
  );
  return (
    <ScrollScreen title={t(`members.${kind}.title`)} subtitle={name} footer={footer}>
      {code ? (
        <>
          <SecretCard label={t(`members.${kind}.label`)} secret={code} testID="new-code" />
          <TextToShare message={messageFor(code)} />
        </>
      ) : (
        // A keyboard can scroll only what holds something to focus.
        <Card tabIndex={0} className="gap-2 p-4">
          <Text variant="heading">{t(`members.${kind}.question`, { name })}</Text>
          <Text>{t(`members.${kind}.allows`)}</Text>
        </Card>
      )}
      <Notice tone="absent" icon="shieldAlert" text={t(`members.${kind}.warning`)} />
    </ScrollScreen>
  );
}
