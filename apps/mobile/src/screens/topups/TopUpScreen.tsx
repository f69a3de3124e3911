import { useSchemaForm } from '@lcs/client/form';
import { formatMoney, formatDay, metaLine } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { SPACE } from '@lcs/client/tokens';
import type { TopUp } from '@lcs/contracts/api/topups';
import { typedAmount } from '@lcs/contracts/fields';
import { amountToTyped, dinars } from '@lcs/contracts/rules/money';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { requestTopUp, useTopUps } from '../../api/topups/topups';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chips';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { AmountField } from '../../components/forms/AmountField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SectionTitle } from '../../components/layout/headers';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { OfflineBlock } from '../wallet/OfflineBlock';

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
      openLink(`/wallet/topup/${id}`);
    },
  });
  const amount = form.field('amount');
  return (
    <Card>
      <Text>{t('funding.topUp.intro')}</Text>
      <AmountField label={t('funding.topUp.amount')} onSubmitEditing={form.submit} {...amount} />
      <Row wrap gap="none" style={{ columnGap: SPACE.sm }}>
        {USUAL_AMOUNTS.map((usual) => (
          <Chip
            key={usual}
            label={formatMoney(usual)}
            selected={amount.value === amountToTyped(usual)}
            onPress={() => amount.onChange(amountToTyped(usual))}
          />
        ))}
      </Row>
      <OfflineBlock />
      <SubmitButton form={form} label={t('funding.topUp.getReference')} disabled={!isOnline} />
    </Card>
  );
}

function TopUpRow({ topUp }: { topUp: TopUp }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, status } = topUp;
  return (
    <RowCard
      icon={ArrowDownToLine}
      tone={status === 'credited' ? 'green' : 'grey'}
      title={formatMoney(topUp.arrivedAmount ?? topUp.amount)}
      meta={metaLine(formatDay(topUp.createdAt), isolateLtr(topUp.ref))}
      trailing={<StatusTag status={status} label={t(`funding.topUp.status.${status}`)} />}
      onPress={() => openLink(`/wallet/topup/${id}`)}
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
            onPress={() => openLink('/wallet/partners')}
          />
          <SectionTitle title={t('funding.topUp.mine')} />
        </>
      }
      renderItem={(topUp) => <TopUpRow topUp={topUp} />}
      empty={{
        icon: ArrowDownToLine,
        title: t('funding.topUp.none'),
        help: t('funding.topUp.noneHelp'),
      }}
    />
  );
}
