import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { SANCTIONS } from '@lcs/contracts/api/content';
import {
  MODERATION_PATH,
  moderationRoutes,
  sanction,
  type CaseFile,
} from '@lcs/contracts/api/moderation';
import { batchRoutes } from '@lcs/contracts/api/moderationBatches';
import { isSanction, MAX_SUSPENSION_DAYS, SUSPENSION_DAYS } from '@lcs/contracts/rules/moderation';
import { CirclePause, Eraser, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonButton } from '../../components/ActionButton';
import { SelectField, TextField } from '../../components/fields';
import { BanButton } from './actions';

const TERMS_IN_DAYS = [1, 3, SUSPENSION_DAYS, 30, MAX_SUSPENSION_DAYS];

interface Props {
  file: CaseFile;
  /** Called once an action has also closed the case. */
  goOn?: () => void;
}

function SanctionButton({
  kind,
  file,
  goOn,
}: Props & { kind: (typeof SANCTIONS)[number] }): ReactNode {
  const { t } = useTranslation();
  // Only a secure page has `randomUUID`.
  const [id] = useState(() => crypto.randomUUID?.());
  const { author } = file;
  const terms = TERMS_IN_DAYS.map((value) => ({
    value,
    label: t('moderation.days', { count: value }),
  }));
  return (
    <ActionButton
      kind="secondary"
      icon={kind === 'warning' ? TriangleAlert : CirclePause}
      label={t(`moderation.sanction.${kind}`)}
      summary={t(`moderation.sanctionEffect.${kind}`, { name: personName(author) })}
      recordId={author.id}
      schema={sanction.pick({ days: true, reason: true })}
      initial={{ days: kind === 'suspension' ? SUSPENSION_DAYS : undefined, reason: '' }}
      onSubmit={async (body) => {
        await call(moderationRoutes.sanction, {
          params: { id: author.id },
          body: { ...body, id, kind },
        });
        if (file.targetType === 'profile') goOn?.();
      }}
    >
      {(form) => (
        <>
          {kind === 'suspension' && (
            <SelectField label={t('moderation.term')} options={terms} {...form.field('days')} />
          )}
          <TextField
            multiline
            label={t('common.reason')}
            hint={t('moderation.reasonHint')}
            {...form.field('reason')}
          />
        </>
      )}
    </ActionButton>
  );
}

/** What can be done to an account, mildest first. */
export function AuthorActions({ file, goOn }: Props): ReactNode {
  const { t } = useTranslation();
  const { author, authorDecisions } = file;
  // A sanction that was recorded has spent its id.
  const spent = authorDecisions.find(({ targetType }) => isSanction(targetType))?.id;
  return (
    <div className="row">
      {SANCTIONS.map((kind) => (
        <SanctionButton key={`${kind}:${spent}`} kind={kind} file={file} goOn={goOn} />
      ))}
      {file.targetType !== 'profile' && <BanButton person={author} />}
      <ReasonButton
        icon={Eraser}
        label={t('moderation.removeEverything')}
        summary={t('moderation.removeEverythingEffect', { name: personName(author) })}
        recordId={author.id}
        schema={batchRoutes.removeEverything.body}
        onSubmit={async (body) => {
          await call(batchRoutes.removeEverything, { params: { id: author.id }, body });
          // The next case must not be one that this has just closed.
          await refresh(MODERATION_PATH);
          goOn?.();
        }}
      />
    </div>
  );
}
