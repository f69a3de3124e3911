import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { Risk } from '@lcs/contracts/api/risk';
import { RISK, RISK_FLAG_NAMES } from '@lcs/contracts/rules/fraud';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';
import { Facts, Note } from './text';

const SOURCES = ['topUps', 'transfers', 'gifts', 'other'] as const;

export function RiskFlags({ risk: { flags } }: { risk: Pick<Risk, 'flags'> }): ReactNode {
  return (
    flags.length > 0 && (
      <div className="row flags">
        {flags.map((flag) => (
          <Pill key={flag} tone="red">
            {inLanguage(RISK_FLAG_NAMES[flag])}
          </Pill>
        ))}
      </div>
    )
  );
}

/** Who the user is and where their money came from, for a dialog. */
export function RiskFacts({ risk }: { risk: Risk }): ReactNode {
  const { t } = useTranslation();
  const { joinedAt, isVerified, sharedIbanUsers, sources, senders } = risk;
  const used = SOURCES.filter((source) => sources[source] > 0);
  return (
    <section className="card stack">
      <RiskFlags risk={risk} />
      <Facts
        facts={[
          [t('oversight.users.joined'), formatWhen(joinedAt)],
          [t('risk.identity'), t(isVerified ? 'risk.verified' : 'risk.unverified')],
          [t('risk.sharedIban'), sharedIbanUsers > 0 && sharedIbanUsers],
        ]}
      />
      <Note>{t(used.length > 0 ? 'risk.cameIn' : 'risk.nothingIn', { days: RISK.days })}</Note>
      {used.length > 0 && (
        <Facts
          facts={used.map((name) => [t(`risk.sources.${name}`), formatMoney(sources[name])])}
        />
      )}
      {senders.map(({ person, amount, isNew }) => (
        <div key={person.id} className="row spread">
          <div className="row">
            <bdi className="written">{personName(person)}</bdi>
            {isNew && <Pill tone="amber">{t('risk.newAccount')}</Pill>}
          </div>
          <strong>{formatMoney(amount)}</strong>
        </div>
      ))}
    </section>
  );
}
