import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGroup } from '@/components/forms/field-group';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { toastFailure } from '@/hooks/messages';
import { useUpdateProfile } from '@/hooks/profile';

export function ReminderToggle(): ReactElement {
  const { t } = useTranslation();
  const { remindersOn } = useMe();
  const update = useUpdateProfile();
  return (
    <FieldGroup role="group" title={t('settings.reminders.title')}>
      <Choice
        role="checkbox"
        title={t('settings.reminders.toggle')}
        detail={t('settings.reminders.detail')}
        checked={update.isPending ? Boolean(update.variables.remindersOn) : remindersOn}
        disabled={update.isPending}
        onPress={() => update.mutate({ remindersOn: !remindersOn }, { onError: toastFailure })}
      />
      <Text variant="small" tone="quiet" className="px-1">
        {t('settings.reminders.push')}
      </Text>
    </FieldGroup>
  );
}
