import { call } from '@lcs/client/call';
import { formatWhen, personName } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { batchRoutes, type Batch } from '@lcs/contracts/api/moderationBatches';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { ReasonButton } from '../../components/ActionButton';
import { operatorName } from '../../components/people';
import { Pill } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Note, Written } from '../../components/text';

function Subject({ batch: { kind, text, author, size } }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  return (
    <span>
      <strong>{t(`moderation.batch.${kind}`, { size })}</strong>
      <bdi className="excerpt">{kind === 'text' ? text : personName(author)}</bdi>
    </span>
  );
}

function Result({ batch: { decision, undoneAt } }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  if (undoneAt) return <Pill tone="grey">{t('moderation.batch.undone')}</Pill>;
  const isRemoval = decision === 'remove';
  return (
    <Pill tone={isRemoval ? 'red' : 'green'}>
      {t(isRemoval ? 'moderation.made.remove' : 'moderation.made.keep')}
    </Pill>
  );
}

export function BatchLog(): ReactNode {
  const { t } = useTranslation();
  return (
    <Table
      query={usePages(batchRoutes.list)}
      empty={t('moderation.noDecisions')}
      columns={[
        [
          t('moderation.item'),
          (batch) => (
            <Link href={`/cases/${batch.caseId}`}>
              <Subject batch={batch} />
            </Link>
          ),
        ],
        [t('moderation.decision'), (batch) => <Result batch={batch} />],
        [t('common.reason'), (batch) => <Written>{batch.reason}</Written>],
        [
          t('moderation.operator'),
          (batch) => (
            <>
              <Written>{operatorName(batch.operator)}</Written>
              <Note>{formatWhen(batch.createdAt)}</Note>
            </>
          ),
        ],
      ]}
      actions={(batch) =>
        !batch.undoneAt && (
          <ReasonButton
            kind="secondary"
            icon={Undo2}
            label={t('moderation.batch.undo')}
            summary={
              <>
                <Subject batch={batch} />
                <p>{t('moderation.batch.undoEffect')}</p>
              </>
            }
            schema={batchRoutes.undo.body}
            onSubmit={(body) => call(batchRoutes.undo, { params: { id: batch.id }, body })}
          />
        )
      }
    />
  );
}
