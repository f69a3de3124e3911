import { links } from '@lcs/contracts/links';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgent, useIsAgent, useIsToHandOver } from '../../api/agent/agent';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Banner } from '../common/Banner';
import { RowCard } from '../list/ListRow';

/** Pickups that went through and whose cash the agent has not said is gone, as after a lost reply. */
export function CashToHandOver(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isToHandOver = useIsToHandOver();
  return useAgent()
    .data?.toHandOver.filter(isToHandOver)
    .map(({ id, change: amount, customerName: name }) => (
      <Banner
        key={id}
        tone="amber"
        icon={HandCoins}
        text={t('funding.agent.stillToHand', { amount, name })}
        action={{ label: t('wallet.view'), onPress: () => openLink(links.agentMovement(id)) }}
      />
    ));
}

function Counter(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const float = useAgent().data?.float;
  return (
    <>
      <RowCard
        icon={Store}
        tone="teal"
        title={t('funding.agent.title')}
        meta={float === undefined ? undefined : t('funding.agent.floatIs', { float: money(float) })}
        onPress={() => openLink(links.agent())}
      />
      <CashToHandOver />
    </>
  );
}

/** The way into agent mode, for those who are agents. */
export function AgentEntry(): ReactNode {
  return useIsAgent() && <Counter />;
}
