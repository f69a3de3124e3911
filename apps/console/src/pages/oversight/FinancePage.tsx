import { currency, formatMoney } from '@lcs/client/format';
import { useRecord } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { MAX_VOLUME_DAYS, oversightRoutes, USUAL_VOLUME_DAYS } from '@lcs/contracts/api/oversight';
import { Scale } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/fields';
import { Banner, Empty, Loaded } from '../../components/states';
import { REREAD_MS } from '../../components/Table';
import { Figures } from '../../components/text';
import { PauseControl } from './Pause';
import { VolumeChart } from './VolumeChart';

const HOLDINGS = [
  'deposits',
  'wallets',
  'heldCashOuts',
  'escrow',
  'floatsAndSuspense',
  'revenue',
] as const;
const WEEK_DAYS = 7;
const RANGES = [WEEK_DAYS, USUAL_VOLUME_DAYS, MAX_VOLUME_DAYS];

/** Runs only when asked, since it reads the whole ledger. */
function LedgerCheck(): ReactNode {
  const { t } = useTranslation();
  const check = useRecord(oversightRoutes.checkLedger, {}, { enabled: false });
  const { data, error, dataUpdatedAt: time } = check;
  return (
    <section className="card stack">
      <div className="row spread">
        <div>
          <h2>{t('oversight.finance.check')}</h2>
          <p className="muted">{t('oversight.finance.checkHelp')}</p>
        </div>
        <Button icon={Scale} busy={check.isFetching} onClick={() => void check.refetch()}>
          {t('oversight.finance.runCheck')}
        </Button>
      </div>
      {error && <Banner tone="red">{errorText(error)}</Banner>}
      {data && (
        <Banner tone={data.balanced ? 'green' : 'red'}>
          {t(`oversight.finance.${data.balanced ? 'balanced' : 'unbalanced'}`, { ...data, time })}
        </Banner>
      )}
    </section>
  );
}

export function FinancePage(): ReactNode {
  const { t } = useTranslation();
  const [days, setDays] = useState(USUAL_VOLUME_DAYS);
  return (
    <>
      <Loaded query={useRecord(oversightRoutes.holdings, {}, { refetchInterval: REREAD_MS })}>
        {(holdings) => (
          <Figures
            figures={HOLDINGS.map((name) => [
              t(`oversight.finance.${name}`),
              formatMoney(holdings[name]),
            ])}
          />
        )}
      </Loaded>
      <LedgerCheck />
      <PauseControl />
      <FilterChips
        value={days}
        onChange={setDays}
        options={RANGES.map((count) => ({
          value: count,
          label: t('oversight.finance.days', { count }),
        }))}
      />
      <Loaded query={useRecord(oversightRoutes.volume, { query: { days } })}>
        {(volume) =>
          volume.totals.length === 0 ? (
            <Empty>{t('oversight.finance.quiet')}</Empty>
          ) : (
            <>
              <VolumeChart
                volume={volume}
                measure="amount"
                title={`${t('oversight.finance.amount')} (${currency()})`}
              />
              <VolumeChart volume={volume} measure="count" title={t('oversight.finance.count')} />
            </>
          )
        }
      </Loaded>
    </>
  );
}
