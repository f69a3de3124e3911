import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import { oversightRoutes, type Deed } from '@lcs/contracts/api/oversight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperator } from '../shell/session';
import { operatorName } from './people';
import { Banner } from './states';
import type { Outcome } from './useOutcome';

function DeedLine({ deed: { title, operator, createdAt } }: { deed: Deed }): ReactNode {
  const { t } = useTranslation();
  const key = useOperator()?.id === operator.id ? 'common.deed.mine' : 'common.deed.theirs';
  return (
    <strong>
      {t(key, { action: inLanguage(title), name: operatorName(operator), createdAt })}
    </strong>
  );
}

/** Who last changed a record, for an operator who finds that it has moved on. */
export function LastDeed({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const deed = useRecord(oversightRoutes.latestDeeds, { query: { recordId } }).data?.onRecord;
  return (
    deed && (
      <Banner>
        {t('common.deed.last')} <DeedLine deed={deed} />
      </Banner>
    )
  );
}

export function OutcomeBanner({ outcome }: { outcome: Outcome }): ReactNode {
  const { t } = useTranslation();
  if (outcome.state === 'known') return null;
  return (
    <Banner tone={outcome.state === 'recorded' ? 'blue' : 'amber'}>
      {t(`common.lostReply.${outcome.state}`)}{' '}
      {outcome.state === 'recorded' && <DeedLine deed={outcome.deed} />}
    </Banner>
  );
}
