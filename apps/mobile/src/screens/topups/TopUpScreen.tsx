import { useSchemaForm } from '@lcs/client/form';
import { formatDay, metaLine } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import type { TopUp } from '@lcs/contracts/api/topups';
import { typedAmount } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { dinars } from '@lcs/contracts/rules/money';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { requestTopUp, useTopUps } from '../../api/topups/topups';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SectionTitle } from '../../components/layout/headers';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { PaymentAmountField } from '../../components/money/PaymentAmountField';
import { RequestRow } from '../../components/money/RequestRow';
import { useOpenLink } from '../../hooks/useOpenLink';

const USUAL_AMOUNTS = [50, 100, 500].map(dinars);
const schema = z.object({ amount: typedAmount });

function TopUpForm(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const form = useSchemaForm({
    schema,
    initial: { amount: '' },
    async onSubmit(body) {
      const { id } = await requestTopUp(body.amount);
      Keyboard.dismiss();
      form.reset({ amount: '' });
      openLink(links.topUp(id));
    },
  });
  return (
    <Card>
      <Text>{t('funding.topUp.intro')}</Text>
      <PaymentAmountField
        label={t('funding.topUp.amount')}
        usual={USUAL_AMOUNTS}
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      <OfflineBlock />
      <SubmitButton form={form} label={t('funding.topUp.getReference')} disabled={!isOnline} />
    </Card>
  );
}

function TopUpRow({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const { id, status } = topUp;
  return (
    <RequestRow
      icon={CirclePlus}
      amount={topUp.arrivedAmount ?? topUp.amount}
      meta={metaLine(formatDay(topUp.createdAt), isolateLtr(topUp.ref))}
      status={status}
      label={t(`funding.topUp.status.${status}`)}
      path={links.topUp(id)}
    />
  );
}

export function TopUpScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListScreen
      title={t('funding.topUp.title')}
      query={useTopUps()}
      header={
        <>
          <TopUpForm />
          <RowCard
            icon={Landmark}
            tone="blue"
            title={t('funding.partners.title')}
            meta={t('funding.partners.help')}
            onPress={() => openLink(links.partners())}
          />
          <SectionTitle title={t('funding.topUp.mine')} />
        </>
      }
      renderItem={(topUp) => <TopUpRow topUp={topUp} />}
      empty={{
        icon: CirclePlus,
        title: t('funding.topUp.none'),
        help: t('funding.topUp.noneHelp'),
      }}
    />
  );
}
