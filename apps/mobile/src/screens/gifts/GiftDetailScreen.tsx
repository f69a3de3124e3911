import { formatMoney, formatWhen, personName } from '@lcs/client/format';
import type { GiftSend } from '@lcs/contracts/api/gifts';
import type { StaticScreenProps } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGiftSend } from '../../api/gifts/gifts';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { PersonRow } from '../../components/list/PersonRow';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { placeOf, wholeOf, worthOf } from './gift.model';
import { GiftBurst } from './GiftBurst';

function GiftDetail({ sent }: { sent: GiftSend }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const me = useMe();
  const isMine = sent.fromId === me.id;
  const other = isMine ? sent.to : sent.from;
  const place = placeOf(sent);
  // A closing account has no profiles, videos or chats left to open.
  const isActive = me.status === 'active';
  const role = t(isMine ? 'gifts.to' : 'gifts.from');
  return (
    <>
      <GiftBurst giftId={sent.giftId} />
      <Text variant="title" centered>
        {wholeOf(sent).name}
      </Text>
      {isActive && <PersonRow person={other} meta={role} />}
      <Card>
        {!isActive && <Fact label={role} value={personName(other)} />}
        <Fact label={t('common.date')} value={formatWhen(sent.createdAt)} />
        <Fact label={t('gifts.price')} value={formatMoney(wholeOf(sent).price)} />
        <Fact label={t(isMine ? 'gifts.recipientGot' : 'gifts.youGot')} value={worthOf(t, sent)} />
      </Card>
      {isActive && other.name !== '' && (
        <Button
          icon={Gift}
          label={t(isMine ? 'gifts.another' : 'gifts.giveBack')}
          onPress={() => openGiftSheet({ toId: other.id, name: other.name, context: 'profile' })}
        />
      )}
      {isActive && place && (
        <Button
          kind="secondary"
          label={t(`gifts.open.${place.kind}`)}
          onPress={() => openLink(place.path)}
        />
      )}
    </>
  );
}

export function GiftDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useGiftSend(route.params.id);
  return (
    <Screen title={t('gifts.detailTitle')}>
      <Loaded query={query}>{(sent) => <GiftDetail sent={sent} />}</Loaded>
    </Screen>
  );
}
