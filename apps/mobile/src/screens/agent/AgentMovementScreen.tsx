import { formatWhen } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import type { AgentMovement } from '@lcs/contracts/api/agents';
import { MOVEMENT_NAMES } from '@lcs/contracts/messages/fundingAgents';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markHandedOver, useIsToHandOver, useMovement } from '../../api/agent/agent';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { BigAmount } from '../../components/money/BigAmount';
import { backTo } from '../../utils/stackActions';

function Movement({ movement }: { movement: AgentMovement }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToHandOver = useIsToHandOver()(movement);
  const { kind, change, customerName: name, ref, createdAt } = movement;
  const isAtCounter = kind === 'deposit' || kind === 'pickup';
  return (
    <>
      <Card>
        <Text variant="title" ink={isToHandOver ? 'accent' : 'strong'} centered>
          {isToHandOver ? t('funding.agent.handOver') : inLanguage(MOVEMENT_NAMES[kind])}
        </Text>
        <BigAmount amount={isAtCounter ? Math.abs(change) : change} signed={!isAtCounter} />
        {isAtCounter && !isToHandOver && (
          <Banner tone="green" icon={CircleCheck} text={t(`funding.agent.finished.${kind}`)} />
        )}
      </Card>
      <Card>
        {name ? <Fact label={t('funding.agent.customer')} value={name} /> : null}
        <Fact label={t('funding.agent.time')} value={formatWhen(createdAt)} />
        <Fact label={t('funding.cashOut.reference')} value={isolateLtr(ref)} />
      </Card>
      {isToHandOver ? (
        <Button
          icon={HandCoins}
          label={t('funding.agent.handedOver')}
          onPress={() => markHandedOver(movement)}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('common.done')}
          onPress={() => navigation.dispatch(backTo('Agent'))}
        />
      )}
      {kind === 'deposit' && (
        <Text variant="caption" centered>
          {t('funding.agent.slip')}
        </Text>
      )}
    </>
  );
}

export function AgentMovementScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useMovement(route.params.id);
  return (
    <Screen title={t('funding.agent.receipt')} onRefresh={query.refetch}>
      <Loaded query={query}>{(movement) => <Movement movement={movement} />}</Loaded>
    </Screen>
  );
}
