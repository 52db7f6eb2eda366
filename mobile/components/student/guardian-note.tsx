import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { i18next } from '@/i18n';
import { splitAtPhoneNumbers } from '@/lib/phone-numbers';
import { flashMessage } from '@/lib/toast';
import { ask } from '@/stores/dialog';

function dial(number: string): void {
  Linking.openURL(`tel:${number}`).catch(() =>
    flashMessage('error', i18next.t('records.cannotCall')),
  );
}

/** The note, in which each phone number dials. */
export function GuardianNote({ note }: { note: string }): ReactElement {
  return (
    <Text testID="guardian-note">
      {splitAtPhoneNumbers(note).map(({ text, number }, index) =>
        number ? (
          <Text
            key={index}
            role="link"
            variant="strong"
            tone="action"
            onPress={() => dial(number)}
            className="web:py-3 web:active:opacity-60"
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export const hasPhoneNumber = (note: string): boolean =>
  splitAtPhoneNumbers(note).some(({ number }) => number);

/** Dials the number in a child's guardian note, asking which when it has several. */
export function CallButton({ name, note }: { name: string; note: string }): ReactElement | null {
  const { t } = useTranslation();
  const label = t('records.call', { name });
  const choices = splitAtPhoneNumbers(note).flatMap(({ text, number }) =>
    number ? [{ answer: number, label: text }] : [],
  );
  if (choices.length === 0) return null;

  async function call(): Promise<void> {
    const number =
      choices.length > 1 ? await ask({ title: label, message: note, choices }) : choices[0]?.answer;
    if (number) dial(number);
  }

  return <IconButton icon="phone" tone="action" label={label} onPress={call} />;
}
