import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { dismissDialog, useDialog } from '@/stores/dialog';
import { Button, TextButton } from './button';
import { Card } from './card';
import { Text } from './text';

/** Shows what `ask` asks. Alert.alert would do nothing in a browser. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useDialog((state) => state.question);
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={question.title}
      onRequestClose={dismissDialog}
    >
      <ScrollView className="bg-scrim" contentContainerClassName="grow justify-center px-5 py-16">
        <Card className="w-full max-w-form gap-3 self-center p-5">
          <Text role="heading" variant="heading">
            {question.title}
          </Text>
          {question.message ? <Text tone="quiet">{question.message}</Text> : null}
          {question.choices.map(({ answer, label, destructive, secondary }) => (
            <Button
              key={answer}
              label={label}
              variant={destructive || secondary ? 'outline' : 'solid'}
              tone={destructive ? 'danger' : 'action'}
              onPress={() => question.settle(answer)}
            />
          ))}
          <TextButton label={t('common.cancel')} onPress={dismissDialog} />
        </Card>
      </ScrollView>
    </Modal>
  );
}
