import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { staffProjectRoutes as routes, type StaffProject } from '@lcs/contracts/api/projects';
import { moneyRaised } from '@lcs/contracts/rules/shares';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, ReasonButton } from '../../components/ActionButton';

export function ProjectActions({ project }: { project: StaffProject }): ReactNode {
  const { t } = useTranslation();
  const { id, title, owner, status, outcome } = project;
  if (outcome) return null;
  const params = { id };
  const values = { title, name: personName(owner), raised: moneyRaised(project) };
  const [yes, no] =
    status === 'draft' ? (['approve', 'reject'] as const) : (['release', 'cancel'] as const);
  const labels = {
    approve: t('common.approve'),
    reject: t('common.reject'),
    release: t('commerce.release'),
    cancel: t('commerce.cancel'),
  };
  return (
    <>
      {status !== 'funding' && (
        <ConfirmButton
          key={yes}
          label={labels[yes]}
          summary={t(`commerce.summaries.${yes}`, values)}
          onSubmit={() =>
            yes === 'approve'
              ? call(routes.approve, { params, query: { revision: project.revision } })
              : call(routes.release, { params }).then(
                  (now) => !now.outcome && t('funding.proposed'),
                )
          }
        />
      )}
      <ReasonButton
        key={no}
        label={labels[no]}
        summary={t(`commerce.summaries.${no}`, values)}
        schema={routes[no].body}
        onSubmit={(body) => call(routes[no], { params, body })}
      />
    </>
  );
}
