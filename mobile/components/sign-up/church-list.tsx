import { countCodePoints, LIMITS, shownName } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ListRow, LoadState, Notice, Text, TextField } from '@/components/ui';
import { mayHaveMore, rememberChurch, useChurchSearch } from '@/hooks/sign-up/churches';
import { useAnnouncement } from '@/hooks/ui/announce';

export function ChurchList(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isTooLong = countCodePoints(typed) > LIMITS.name;
  const query = useChurchSearch(isTooLong ? '' : typed);
  const churches = query.data;
  const remark =
    churches?.length === 0
      ? t('signUp.church.noMatch')
      : churches && mayHaveMore(churches) && t('signUp.church.more');
  useAnnouncement(remark || null);
  return (
    <>
      <TextField
        label={t('signUp.church.search')}
        value={typed}
        onChangeText={setTyped}
        error={isTooLong ? t('problems.tooLong') : undefined}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {/* Tall enough that the field holds still while the list narrows. */}
      <View className="min-h-64">
        {!churches && <LoadState query={query} />}
        {churches?.map((church) => (
          <ListRow
            key={church.id}
            icon="church"
            title={shownName(church)}
            onPress={() => {
              Keyboard.dismiss();
              rememberChurch(church);
            }}
          />
        ))}
        {churches?.some(({ nameTag }) => nameTag) && <Notice text={t('signUp.church.namesakes')} />}
        {remark && (
          <Text role="status" tone="quiet" className="py-4 text-center">
            {remark}
          </Text>
        )}
      </View>
    </>
  );
}
