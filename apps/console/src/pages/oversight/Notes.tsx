import { call } from '@lcs/client/call';
import { usePages } from '@lcs/client/queries';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddNoteButton, NoteList } from '../../components/notes';

export function Notes({ id, canAdd }: { id: string; canAdd: boolean }): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  const notes = usePages(userFileRoutes.notes, { params });
  return (
    <section className="card stack">
      <div className="row spread">
        <div>
          <h2>{t('oversight.notes.title')}</h2>
          <p className="muted">{t('oversight.notes.help')}</p>
        </div>
        {canAdd && (
          <AddNoteButton onSubmit={(body) => call(userFileRoutes.addNote, { params, body })} />
        )}
      </div>
      <NoteList notes={notes} />
    </section>
  );
}
