import { COLUMN_ROLES, type ColumnRole, type ListColumn } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '@/components/ui';
import { ask } from '@/stores/dialog';

interface ColumnRolesProps {
  columns: ListColumn[];
  onChange: (index: number, role: ColumnRole) => void;
}

/** What each column was taken for. A tap changes it. */
export function ColumnRoles({ columns, onChange }: ColumnRolesProps): ReactElement {
  const { t } = useTranslation();
  const choices = COLUMN_ROLES.map((answer) => ({
    answer,
    label: t(`paste.roles.${answer}`),
    secondary: true,
  }));
  return (
    <Card>
      {columns.map(({ heading, samples, role }, index) => {
        const title = heading || t('paste.column', { number: index + 1 });
        return (
          samples.length > 0 && (
            <ListRow
              key={index}
              title={title}
              detail={samples.join(', ')}
              trailing={
                <Text capped variant="strong" tone="action">{`${t(`paste.roles.${role}`)} ▾`}</Text>
              }
              onPress={async () => onChange(index, (await ask({ title, choices })) ?? role)}
            />
          )
        );
      })}
    </Card>
  );
}
