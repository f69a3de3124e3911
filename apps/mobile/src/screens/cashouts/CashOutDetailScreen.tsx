import { cashOutRoutes, type CashOut } from '@lcs/contracts/api/cashouts';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { StaticScreenProps } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/funding/requests';
import { Banner } from '../../components/common/Banner';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { Timeline } from '../../components/common/Timeline';
import { Screen } from '../../components/layout/Screen';
import { CancelRequestButton } from '../../components/money/CancelRequestButton';
import { METHOD_ICONS } from '../../components/money/CashOutRow';
import { isUnderWay, statusLabel } from '../../components/money/cashOutStatus.model';
import { CounterCode } from '../../components/money/CounterCode';
import { ibanFact, pickupQr } from '../../components/money/funding.model';
import { NearbyPartners } from '../../components/money/Partners';
import { QrCard } from '../../components/money/QrCard';
import { RequestSummary } from '../../components/money/RequestSummary';
import { useMe } from '../../context/session';
import { cashOutSteps } from './cashOut.model';

function CashOutDetail({ cashOut }: { cashOut: CashOut }): ReactNode {
  const { t } = useTranslation();
  const { walletNumber } = useMe();
  const { id, status, method, iban, accountName, bankRef, pickupCode, expiresAt } = cashOut;
  return (
    <>
      <RequestSummary amount={cashOut.amount} status={status} label={statusLabel(t, cashOut)} />
      {pickupCode !== null && (
        <Card>
          <CounterCode label={t('funding.cashOut.pickupCode')} code={pickupCode} />
          <QrCard
            label={t('funding.cashOut.pickupQr')}
            value={pickupQr({ from: walletNumber, pickupCode })}
          />
          <Text>{t('funding.cashOut.collectBy', { expiresAt })}</Text>
          <Banner tone="amber" icon={ShieldAlert} text={t('funding.cashOut.keepSecret')} />
        </Card>
      )}
      <Card icon={ListChecks} title={t('funding.progress')}>
        <Timeline steps={cashOutSteps(t, cashOut)} />
      </Card>
      {method === 'cash' && isUnderWay(cashOut) && (
        <NearbyPartners kind="agent" title={t('funding.cashOut.where')} />
      )}
      <Card icon={METHOD_ICONS[method]} title={t(`funding.cashOut.${method}.name`)}>
        <Fact label={t('funding.cashOut.source')} value={t(`funding.${cashOut.source}`)} />
        {iban !== null && <Fact {...ibanFact(t, iban)} />}
        {accountName !== null && (
          <Fact label={t('funding.cashOut.accountName')} value={accountName} />
        )}
        <Fact label={t('funding.cashOut.reference')} value={isolateLtr(cashOut.ref)} />
        {bankRef !== null && (
          <Fact label={t('funding.cashOut.bankRef')} value={isolateLtr(bankRef)} />
        )}
      </Card>
      {status === 'requested' && (
        <CancelRequestButton
          id={id}
          message={t('funding.cashOut.cancelHelp')}
          routes={cashOutRoutes}
        />
      )}
    </>
  );
}

export function CashOutDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useRequest(cashOutRoutes, route.params.id);
  return (
    <Screen title={t('funding.cashOut.title')} onRefresh={query.refetch}>
      <Loaded query={query}>{(cashOut) => <CashOutDetail cashOut={cashOut} />}</Loaded>
    </Screen>
  );
}
