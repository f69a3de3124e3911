import { formatMoney, formatTime, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { refresh } from '@lcs/client/queries';
import { serverNow } from '@lcs/client/serverClock';
import { errorText } from '@lcs/client/translations';
import { agentRoutes, type Agent, type AgentMovement } from '@lcs/contracts/api/agents';
import { links } from '@lcs/contracts/links';
import { MOVEMENT_NAMES } from '@lcs/contracts/messages/fundingAgents';
import { Refusal } from '@lcs/contracts/refusal';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgent, useDaySheet, useMovements } from '../../api/agent/agent';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { DateField } from '../../components/forms/DateField';
import { ButtonRow, Stack } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { CashToHandOver } from '../../components/money/AgentEntry';
import { PaymentDoubt } from '../../components/money/PaymentDoubt';
import { RowAmount } from '../../components/money/RowAmount';
import { todayInLibya } from '../../components/money/spending.model';
import { useOpenLink } from '../../hooks/useOpenLink';

const ICONS: Partial<Record<AgentMovement['kind'], typeof Landmark>> = {
  deposit: ArrowDownToLine,
  pickup: HandCoins,
};

function Float({ agent }: { agent: Agent }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isActive = agent.status === 'active';
  const left = Math.max(0, agent.dailyLimit - agent.depositedToday);
  return (
    <>
      <Card>
        <Stack gap="none">
          <Text variant="caption">
            {metaLine(t('funding.float'), inLanguage(agent.partnerName))}
          </Text>
          <Text variant="display" role="none">
            {formatMoney(agent.float)}
          </Text>
        </Stack>
        <Fact label={t('funding.agent.leftToday')} value={formatMoney(left)} />
        <Fact label={t('funding.agent.ref')} value={isolateLtr(agent.ref)} />
      </Card>
      <Banner tone="red" text={!isActive && errorText(new Refusal('agent_suspended'))} />
      {isActive && (
        <ButtonRow>
          <Button
            icon={ArrowDownToLine}
            label={t('funding.agent.deposit')}
            onPress={() => openLink(links.agentDeposit())}
          />
          <Button
            icon={HandCoins}
            label={t('funding.agent.pickup')}
            onPress={() => openLink(links.agentPickup())}
          />
        </ButtonRow>
      )}
    </>
  );
}

function DaySheet({ day, onChange }: { day: string; onChange: (day: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { data: sheet } = useDaySheet(day);
  const signed = (amount: number): string => formatMoney(amount, { signed: amount !== 0 });
  return (
    <Card icon={NotebookText} title={t('funding.agent.daySheet')}>
      <DateField
        label={t('funding.agent.day')}
        value={day}
        max={new Date(serverNow())}
        onChange={onChange}
      />
      {sheet && (
        <>
          <Fact label={t('funding.agent.opening')} value={formatMoney(sheet.opening)} />
          <Fact
            label={t('funding.agent.deposits', { number: sheet.depositCount })}
            value={signed(0 - sheet.deposits)}
          />
          <Fact
            label={t('funding.agent.pickups', { number: sheet.pickupCount })}
            value={signed(sheet.pickups)}
          />
          {sheet.otherChanges !== 0 && (
            <Fact label={t('funding.agent.otherChanges')} value={signed(sheet.otherChanges)} />
          )}
          <Fact total label={t('funding.agent.closing')} value={formatMoney(sheet.closing)} />
          <Fact
            label={t('funding.agent.cashChange')}
            value={signed(sheet.deposits - sheet.pickups)}
          />
        </>
      )}
    </Card>
  );
}

function MovementRow({ movement }: { movement: AgentMovement }): ReactNode {
  const openLink = useOpenLink();
  const { id, kind, change, customerName, createdAt } = movement;
  return (
    <RowCard
      icon={ICONS[kind] ?? Landmark}
      tone={change > 0 ? 'green' : 'blue'}
      title={inLanguage(MOVEMENT_NAMES[kind])}
      meta={metaLine(formatTime(createdAt), customerName)}
      trailing={<RowAmount figures={formatMoney(change, { signed: true })} isIn={change > 0} />}
      onPress={() => openLink(links.agentMovement(id))}
    />
  );
}

export function AgentScreen(): ReactNode {
  const { t } = useTranslation();
  const [chosenDay, setDay] = useState('');
  const day = chosenDay || todayInLibya();
  const { data: agent } = useAgent();
  return (
    <ListScreen
      title={t('funding.agent.title')}
      query={useMovements(day)}
      onRefresh={() => refresh(agentRoutes.me.path)}
      header={
        agent && (
          <>
            <CashToHandOver />
            <PaymentDoubt />
            <Float agent={agent} />
            <DaySheet day={day} onChange={setDay} />
          </>
        )
      }
      renderItem={(movement) => <MovementRow movement={movement} />}
      empty={{
        icon: NotebookText,
        title: t('funding.agent.quiet'),
        help: t('funding.agent.quietHelp'),
      }}
    />
  );
}
