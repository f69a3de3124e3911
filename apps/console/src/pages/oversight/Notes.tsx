import { call } from '@lcs/client/call';
import { formatWhen, metaLine } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import { NotebookPen } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { LoadMore } from '../../components/LoadMore';
import { operatorName } from '../../components/people';
import { Loaded } from '../../components/states';
import { Note, Written } from '../../components/text';
import { useOperator } from '../../shell/session';

export function Notes({ id, canAdd }: { id: string; canAdd: boolean }): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  const notes = usePages(userFileRoutes.notes, { params });
  const myId = useOperator()?.id;
  return (
    <section className="card stack">
      <div className="row spread">
        <div>
          <h2>{t('oversight.notes.title')}</h2>
          <p className="muted">{t('oversight.notes.help')}</p>
        </div>
        {canAdd && (
          <ActionButton
            kind="secondary"
            icon={NotebookPen}
            label={t('oversight.notes.add')}
            schema={userFileRoutes.addNote.body}
            initial={{ text: '' }}
            onSubmit={(body) => call(userFileRoutes.addNote, { params, body })}
          >
            {(form) => (
              <TextField multiline label={t('oversight.notes.text')} {...form.field('text')} />
            )}
          </ActionButton>
        )}
      </div>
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
    </section>
  );
}
