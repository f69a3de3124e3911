import { call } from '@lcs/client/call';
import { usePages, useRecord } from '@lcs/client/queries';
import { caseNoteRoutes } from '@lcs/contracts/api/caseNotes';
import type { CaseFile } from '@lcs/contracts/api/moderation';
import { Forward } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { SelectField, TextField } from '../../components/fields';
import { AddNoteButton, NoteList } from '../../components/notes';
import { operatorName } from '../../components/people';
import { PassedLine } from './summaries';

interface Props {
  file: CaseFile;
  goOn?: () => void;
}

function PassButton({ file, goOn }: Props): ReactNode {
  const { t } = useTranslation();
  const colleagues = useRecord(caseNoteRoutes.colleagues).data?.colleagues ?? [];
  const options = [
    { value: undefined, label: t('moderation.pass.anyone') },
    ...colleagues.map((colleague) => ({ value: colleague.id, label: operatorName(colleague) })),
  ];
  return (
    <ActionButton
      kind="secondary"
      icon={Forward}
      label={t('moderation.pass.action')}
      recordId={file.targetId}
      schema={caseNoteRoutes.pass.body}
      initial={{ toId: undefined as string | undefined, text: '' }}
      onSubmit={(body) => call(caseNoteRoutes.pass, { params: { id: file.id }, body }).then(goOn)}
    >
      {(form) => (
        <>
          <SelectField label={t('moderation.pass.to')} options={options} {...form.field('toId')} />
          <TextField multiline label={t('moderation.pass.why')} {...form.field('text')} />
        </>
      )}
    </ActionButton>
  );
}

export function CaseNotes({ file, goOn }: Props): ReactNode {
  const { t } = useTranslation();
  const params = { id: file.id };
  const notes = usePages(caseNoteRoutes.list, { params });
  return (
    <section className="card stack">
      <div>
        <h2>{t('oversight.notes.title')}</h2>
        <small>{t('moderation.notesHelp')}</small>
      </div>
      <PassedLine item={file} />
      <NoteList notes={notes} />
      <div className="row">
        <AddNoteButton onSubmit={(body) => call(caseNoteRoutes.add, { params, body })} />
        {file.openedAt && <PassButton file={file} goOn={goOn} />}
      </div>
    </section>
  );
}
