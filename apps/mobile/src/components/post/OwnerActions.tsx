import type { AppLink } from '@lcs/contracts/links';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { IconButton } from '../common/Button';
import { confirm } from '../common/confirm';
import { toastError } from '../common/toasts';

export interface Ownership {
  editLink?: AppLink;
  /** What is asked before `onDelete`. */
  deleteQuestion: { title: string; message?: string };
  onDelete: () => Promise<unknown>;
}

/** Edit and Delete, for a top bar or, `bare`, for a card. */
export function OwnerActions({
  editLink,
  deleteQuestion,
  onDelete,
  bare,
}: Ownership & { bare?: boolean }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const look = bare ? ({ bare, ink: 'muted' } as const) : {};

  async function askToDelete(): Promise<void> {
    if (await confirm({ ...deleteQuestion, action: t('common.delete'), danger: true }))
      await onDelete().catch(toastError);
  }

  return (
    <>
      {editLink && (
        <IconButton
          {...look}
          glyph={Pencil}
          label={t('posts.edit')}
          onPress={() => openLink(editLink)}
        />
      )}
      <IconButton {...look} glyph={Trash} label={t('common.delete')} onPress={askToDelete} />
    </>
  );
}
