import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Choice, FieldGroup } from '@/components/ui';
import { useMe } from '@/hooks/session/account';
import { useUpdateProfile } from '@/hooks/session/profile';
import { toastFailure } from '@/hooks/ui/error-text';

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
      <Caption className="px-1">{t('settings.reminders.push')}</Caption>
    </FieldGroup>
  );
}
