import { formatMoney, formatTime, formatWhen, personName } from '@lcs/client/format';
import { paymentRequestRoutes, type PaymentRequest } from '@lcs/contracts/api/paymentRequests';
import { links } from '@lcs/contracts/links';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSpending } from '../../api/wallet/payment';
import { closeRequest, usePaymentRequests, type RequestBox } from '../../api/wallet/requests';
import { Avatar } from '../../components/common/Avatar';
import { Button, IconButton } from '../../components/common/Button';
import { FilterChips } from '../../components/common/Chips';
import { confirm } from '../../components/common/confirm';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { ButtonRow, Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';

const BOXES: RequestBox[] = ['received', 'sent'];

function Answers({ request }: { request: PaymentRequest }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, amount, note, isMine, expiresAt } = request;
  const name = personName(request);
  const closing = t(isMine ? 'wallet.requests.cancel' : 'wallet.requests.decline');

  async function pay(): Promise<void> {
    const facts = [
      { label: t('wallet.to'), value: name },
      ...(note ? [{ label: t('wallet.note'), value: note }] : []),
    ];
    const paidId = await requestSpending(
      paymentRequestRoutes.pay,
      { params: { id }, body: {} },
      { title: t('wallet.requests.payTitle'), amount, facts, action: t('wallet.requests.pay') },
    );
    if (paidId) openLink(links.receipt(paidId, { just: 'paid' }));
  }

  async function close(): Promise<void> {
    const message = t('wallet.requests.closeHelp', { amount, name });
    if (await confirm({ title: closing, message, action: closing })) await closeRequest(request);
  }

  return (
    <>
      <Text variant="caption">{t('wallet.requests.until', { when: formatWhen(expiresAt) })}</Text>
      <ButtonRow>
        {!isMine && (
          <Button
            compact
            label={t('wallet.requests.pay')}
            onPress={() => pay().catch(toastError)}
          />
        )}
        <Button
          compact
          kind="secondary"
          label={closing}
          onPress={() => close().catch(toastError)}
        />
      </ButtonRow>
    </>
  );
}

function RequestCard({ request }: { request: PaymentRequest }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { name, askerId, isMine, amount, note, status, transactionId, createdAt } = request;
  // Anyone with the number can ask, so the payer can see who did, and block them there.
  const profileButton = !isMine && !transactionId && name !== '' && (
    <IconButton
      glyph={UserRound}
      label={t('wallet.viewProfile')}
      onPress={() => openLink(links.person(askerId))}
    />
  );
  return (
    <RowCard
      leading={<Avatar name={name} />}
      title={personName(request)}
      meta={formatTime(createdAt)}
      trailing={profileButton || undefined}
      onPress={transactionId ? () => openLink(links.receipt(transactionId)) : undefined}
    >
      <Row spread wrap>
        <Text variant="heading" role="none">
          {formatMoney(amount)}
        </Text>
        <StatusTag status={status} />
      </Row>
      {note !== null && <Text>{note}</Text>}
      {status === 'pending' && <Answers request={request} />}
    </RowCard>
  );
}

export function RequestsScreen({
  route,
}: StaticScreenProps<{ box?: RequestBox } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const box = route.params?.box === 'sent' ? 'sent' : 'received';
  return (
    <ListScreen
      title={t('wallet.requests.title')}
      query={usePaymentRequests(box)}
      momentOf={({ createdAt }) => createdAt}
      renderItem={(request) => <RequestCard request={request} />}
      add={{ label: t('wallet.requests.ask'), onPress: () => openLink(links.askForMoney()) }}
      empty={{
        icon: HandCoins,
        title: t('wallet.requests.none'),
        help: t(`wallet.requests.noneHelp.${box}`),
      }}
      controls={
        <FilterChips
          value={box}
          onChange={(next) => navigation.dispatch(CommonActions.setParams({ box: next }))}
          options={BOXES.map((value) => ({ value, label: t(`wallet.requests.boxes.${value}`) }))}
        />
      }
    />
  );
}
