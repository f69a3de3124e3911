import { call } from '@lcs/client/call';
import { formatWhen, metaLine } from '@lcs/client/format';
import type { ItemOf, PagedQuery } from '@lcs/client/queries';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import { NotebookPen } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton } from './ActionButton';
import { TextField } from './fields';
import { LoadMore } from './LoadMore';
import { operatorName } from './people';
import { Loaded } from './states';
import { Note, Written } from './text';
import { useOperator } from '../shell/session';

export function AddNoteButton({
  onSubmit,
}: {
  onSubmit: (body: { text: string }) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      kind="secondary"
      icon={NotebookPen}
      label={t('oversight.notes.add')}
      schema={userFileRoutes.addNote.body}
      initial={{ text: '' }}
      onSubmit={onSubmit}
    >
      {(form) => <TextField multiline label={t('oversight.notes.text')} {...form.field('text')} />}
    </ActionButton>
  );
}

/** Staff's private notes. Their writer can withdraw them. */
export function NoteList({
  notes,
}: {
  notes: PagedQuery<ItemOf<typeof userFileRoutes.notes>>;
}): ReactNode {
  const { t } = useTranslation();
  const myId = useOperator()?.id;
  return (
    <>
      <Loaded query={notes}>
        {(items) =>
          items.map((note) => (
            <div key={note.id} className="row spread">
              <div>
                <Written tone="strong">{note.text}</Written>
                <Note>{metaLine(operatorName(note.author), formatWhen(note.createdAt))}</Note>
              </div>
              {note.author.id === myId && (
                <ConfirmButton
                  kind="caution"
                  label={t('common.delete')}
                  recordId={note.id}
                  summary={<Written>{note.text}</Written>}
                  onSubmit={() => call(userFileRoutes.removeNote, { params: note })}
                />
              )}
            </div>
          ))
        }
      </Loaded>
      <LoadMore query={notes} />
    </>
  );
}
