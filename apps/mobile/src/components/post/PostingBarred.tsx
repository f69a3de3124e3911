import { links } from '@lcs/contracts/links';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Placard } from '../common/Placard';
import { Screen } from '../layout/Screen';

/** Stands in for a form while its writer is suspended or banned. Any draft stays saved. */
export function PostingBarred({ title, reason }: { title: string; reason: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen title={title}>
      <Placard
        icon={ShieldAlert}
        title={t('posts.barred')}
        help={reason}
        action={{ label: t('posts.seeWhy'), onPress: () => openLink(links.decisions()) }}
      />
    </Screen>
  );
}
