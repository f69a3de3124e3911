import { topUpRoutes, type TopUp } from '@lcs/contracts/api/topups';
import { links } from '@lcs/contracts/links';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { StaticScreenProps } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/funding/requests';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { Timeline } from '../../components/common/Timeline';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/layout/Stack';
import { CancelRequestButton } from '../../components/money/CancelRequestButton';
import { CounterCode } from '../../components/money/CounterCode';
import { NearbyPartners } from '../../components/money/Partners';
import { RequestSummary } from '../../components/money/RequestSummary';
import { useOpenLink } from '../../hooks/useOpenLink';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/share';
import { topUpSteps } from './topUp.model';

function DepositSlip({ topUp: { ref, amount } }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const share = (): Promise<void> => shareText(t('funding.topUp.shareText', { ref, amount }));
  return (
    <Card>
      <CounterCode label={t('funding.topUp.reference')} code={ref} />
      <ButtonRow>
        <Button
          kind="secondary"
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyText(ref)}
        />
        <Button kind="secondary" icon={Share2} label={t('common.share')} onPress={share} />
      </ButtonRow>
      <Text>{t('funding.topUp.instructions')}</Text>
    </Card>
  );
}

function TopUpDetail({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, status, amount, arrivedAmount, transactionId } = topUp;
  const isPending = status === 'pending';
  const differs = arrivedAmount !== null && arrivedAmount !== amount;
  return (
    <>
      <RequestSummary
        amount={arrivedAmount ?? amount}
        status={status}
        label={t(`funding.topUp.status.${status}`)}
      />
      {isPending && <DepositSlip topUp={topUp} />}
      {isPending && (
        <NearbyPartners
          title={t('funding.topUp.where')}
          deposit={{ amount, reference: topUp.ref }}
        />
      )}
      <Banner text={differs && t('funding.topUp.differs', { amount, arrivedAmount })} />
      <Card icon={ListChecks} title={t('funding.progress')}>
        <Timeline steps={topUpSteps(t, topUp)} />
      </Card>
      {isPending ? (
        <CancelRequestButton id={id} message={t('funding.topUp.cancelHelp')} routes={topUpRoutes} />
      ) : (
        <Card>
          <Fact label={t('funding.topUp.reference')} value={isolateLtr(topUp.ref)} />
        </Card>
      )}
      {transactionId !== null && (
        <Button
          kind="secondary"
          label={t('wallet.viewReceipt')}
          onPress={() => openLink(links.receipt(transactionId))}
        />
      )}
    </>
  );
}

export function TopUpDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useRequest(topUpRoutes, route.params.id);
  return (
    <Screen title={t('funding.topUp.title')} onRefresh={query.refetch}>
      <Loaded query={query}>{(topUp) => <TopUpDetail topUp={topUp} />}</Loaded>
    </Screen>
  );
}
