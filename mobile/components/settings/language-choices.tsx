import { LOCALES, type Locale } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, FieldGroup } from '@/components/ui';
import { chooseLocale, useLocale } from '@/hooks/session/language';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_NAMES: Record<Locale, string> = { ko: '한국어', en: 'English' };

export function LanguageChoices(): ReactElement {
  const { t } = useTranslation();
  const current = useLocale();
  return (
    <FieldGroup title={t('settings.language')}>
      {LOCALES.map((locale) => (
        <Choice
          key={locale}
          title={LANGUAGE_NAMES[locale]}
          checked={locale === current}
          onPress={() => chooseLocale(locale)}
        />
      ))}
    </FieldGroup>
  );
}
