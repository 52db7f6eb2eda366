import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import type { PreviewRow } from './list-preview';

interface PreviewItemProps {
  row: PreviewRow;
  beginsClass: boolean;
  checked: boolean;
  onPress: () => void;
}

export function PreviewItem({ row, beginsClass, ...tick }: PreviewItemProps): ReactElement {
  const { t } = useTranslation();
  const { name, birthYear: year, guardianNote, target, namesake } = row;
  const heading = target?.id
    ? target.name
    : t(target ? 'paste.newClass' : 'paste.classless', { name: target?.name });
  const warning = row.isAlreadyThere
    ? t('paste.alreadyThere')
    : namesake
      ? t(namesake.archived ? 'paste.archivedNamesake' : 'paste.namesake', {
          className: namesake.className,
        })
      : row.isNamesakeInList && t('paste.namesakeInList');
  const facts = [warning, year && t('student.born', { year }), guardianNote];
  return (
    <View className="gap-2 pb-2">
      {beginsClass && (
        <Text role="heading" variant="label" tone="quiet" className="px-1 pt-2">
          {heading}
        </Text>
      )}
      <Choice role="checkbox" title={name} detail={facts.filter(Boolean).join(' · ')} {...tick} />
    </View>
  );
}
