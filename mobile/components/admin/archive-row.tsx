import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { toastFailure } from '@/hooks/ui/error-text';
import { flashMessage } from '@/lib/toast';
import { confirmDestructive } from '@/stores/dialog';

interface ArchiveRowProps {
  kind: 'department' | 'classes';
  subject: { name: string; archived: boolean };
  update: (change: { archived: boolean }) => Promise<unknown>;
  onArchived?: () => void;
  /** Why it cannot be done now. */
  obstacle?: string;
}

/** Archives after asking, or restores at once. */
export function ArchiveRow(props: ArchiveRowProps): ReactElement {
  const { kind, subject, update, onArchived, obstacle } = props;
  const { t } = useTranslation();

  async function toggle(): Promise<void> {
    if (obstacle) return flashMessage('error', obstacle);
    if (subject.archived) return void (await update({ archived: false }));
    const isSure = await confirmDestructive(
      t(`admin.${kind}.archiveTitle`, { name: subject.name }),
      t(`admin.${kind}.archiveHint`),
      t('admin.archive'),
    );
    if (isSure) await update({ archived: true }).then(onArchived);
  }

  return (
    <ListRow
      icon={subject.archived ? 'archiveRestore' : 'archive'}
      tone={subject.archived ? 'action' : 'danger'}
      title={t(`admin.${kind}.${subject.archived ? 'restore' : 'archive'}`)}
      onPress={() => toggle().catch(toastFailure)}
    />
  );
}
