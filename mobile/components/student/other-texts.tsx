import type { MemoText } from '@ministry-records/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TextButton } from '@/components/ui';
import { useMayTakeDown } from '@/hooks/records/memo-versions';
import { useRecords } from '@/hooks/records/records';
import { useAccount } from '@/hooks/session/account';
import { toastFailure } from '@/hooks/ui/error-text';
import { personName } from '@/lib/person-name';
import type { RecordTarget } from '@/services/records/write/record-write';
import { confirmDestructive } from '@/stores/dialog';

interface OtherTextsProps {
  target: RecordTarget;
  /** Missing for someone who may only read. */
  onAdd?: (text: MemoText) => void;
  /** Their Sunday, when it is not the screen's. */
  date?: string;
}

/** The texts that stand beside a memo, because whoever wrote that had not seen them. */
export const OtherTexts = memo(function OtherTexts(props: OtherTextsProps): ReactElement[] {
  const { target, onAdd, date } = props;
  const { t } = useTranslation();
  const { sync } = useAccount();
  const mayHide = useMayTakeDown();
  const texts = useRecords(
    (records) => records.view(target.studentId, target.weekKey).replacedMemos,
  );

  async function hide({ id }: MemoText): Promise<void> {
    if (await confirmDestructive(t('student.hideTitle'), t('student.hideHint'), t('student.hide')))
      await sync.hideText(id).catch(toastFailure);
  }

  return texts.map((text) => (
    <View key={text.id} testID="other-text" className="mb-3 rounded-input bg-action-soft">
      <View className="gap-0.5 px-3 py-2.5">
        <Text capped variant="label" tone="action">
          {t('student.alsoWrote', { name: personName(t, text.authorName) })}
          {date && ` · ${date}`}
        </Text>
        <Text selectable>{text.memo}</Text>
      </View>
      <View className="-mt-2 flex-row flex-wrap justify-end">
        {mayHide(text) && (
          <TextButton capped label={t('student.hide')} onPress={() => hide(text)} />
        )}
        {onAdd && (
          <TextButton
            capped

            label={t('student.addToMemo')}
            onPress={() => onAdd(text)}
          />
        )}
      </View>
    </View>
  ));
});
