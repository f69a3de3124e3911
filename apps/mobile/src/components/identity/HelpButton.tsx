import { links } from '@lcs/contracts/links';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupportPhone } from '../../api/identity/support';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { help } from '../../i18n/help';
import { Button } from '../common/Button';

export type HelpTopic = keyof typeof help.topics;

/** Opens Help, at a topic's answer if one is named. */
export function HelpButton({ topic }: { topic?: HelpTopic }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  // Read now, so that the number is there even if the network goes.
  useSupportPhone();
  return (
    <Button
      kind="quiet"
      icon={LifeBuoy}
      label={t('help.need')}
      onPress={() => openLink(links.help({ topic }))}
    />
  );
}
