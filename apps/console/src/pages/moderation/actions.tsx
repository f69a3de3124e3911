import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import type { TargetType } from '@lcs/contracts/api/content';
import { moderationRoutes, ruling, type LoggedDecision } from '@lcs/contracts/api/moderation';
import { target, type Target } from '@lcs/contracts/api/reports';
import { id, type Person } from '@lcs/contracts/fields';
import { isSanction } from '@lcs/contracts/rules/moderation';
import { Ban, Trash2, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton, ReasonButton } from '../../components/ActionButton';
import { SelectField, TextField } from '../../components/fields';
import { Excerpt, useTargetOptions } from './summaries';

const reasonOnly = ruling.pick({ reason: true });
const idInLink = z
  .string()
  .transform((pasted) => /[\da-f-]{36}/i.exec(pasted)?.[0] ?? pasted)
  .pipe(id);

function remove(params: Target, reason: string): Promise<unknown> {
  return call(moderationRoutes.decide, { params, body: { decision: 'remove', reason } });
}

export function ReverseButton({ made }: { made: LoggedDecision }): ReactNode {
  const { t } = useTranslation();
  const { targetType, targetId, revision } = made;
  const decision = made.decision === 'remove' ? 'restore' : 'remove';
  return (
    <ReasonButton
      kind="secondary"
      icon={Undo2}
      label={t('moderation.reverse')}
      recordId={targetId}
      summary={
        <>
          <Excerpt item={made} />
          <p>
            {t(
              `moderation.${isSanction(targetType) ? 'reverseSanction' : 'reverseEffect'}.${made.decision}`,
            )}
          </p>
        </>
      }
      schema={reasonOnly}
      onSubmit={({ reason }) =>
        call(moderationRoutes.decide, {
          params: { targetType, targetId },
          body: { decision, reason, revision },
        })
      }
    />
  );
}

export function BanButton({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  return (
    <ReasonButton
      icon={Ban}
      label={t('moderation.verdict.ban')}
      recordId={person.id}
      summary={t('moderation.banEffect', { name: personName(person) })}
      schema={reasonOnly}
      onSubmit={({ reason }) => remove({ targetType: 'profile', targetId: person.id }, reason)}
    />
  );
}

/** For something that an operator came across, or was sent a link to. */
export function RemoveByLinkButton(): ReactNode {
  const { t } = useTranslation();
  const kinds = useTargetOptions();
  return (
    <ActionButton
      kind="caution"
      icon={Trash2}
      label={t('moderation.removeUnreported')}
      schema={target.extend({ targetId: idInLink, ...reasonOnly.shape })}
      initial={{ targetType: 'video' as TargetType, targetId: '', reason: '' }}
      onSubmit={({ reason, ...params }) => remove(params, reason)}
    >
      {(form) => (
        <>
          <SelectField label={t('moderation.kind')} options={kinds} {...form.field('targetType')} />
          <TextField label={t('moderation.itemLink')} {...form.field('targetId')} />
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
