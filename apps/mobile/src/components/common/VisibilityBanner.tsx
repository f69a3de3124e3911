import type { Visibility } from '@lcs/contracts/api/content';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Banner } from './Banner';

/** Tells the author why a post is out of sight. A removal leads to its reason and the appeal. */
export function VisibilityBanner({ visibility }: { visibility: Visibility }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (visibility === 'live') return null;
  const text = t(`moderation.ownPost.${visibility}`);
  if (visibility === 'hidden') return <Banner tone="purple" text={text} />;
  return (
    <Banner
      tone="red"
      text={text}
      action={{ label: t('common.details'), onPress: () => openLink(links.decisions()) }}
    />
  );
}
