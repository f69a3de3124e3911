import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KEPT_LISTS } from '../../api/videos/feeds';
import { IconButton } from '../../components/common/Button';
import { FilterChips } from '../../components/common/Chips';
import { useOpenLink } from '../../hooks/useOpenLink';
import { VideoGrid } from './VideoGrid';

const ICONS = { saved: Bookmark, liked: Heart };

/** The videos that the user saved or liked. */
export function LibraryScreen({
  route,
}: StaticScreenProps<{ list?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [from, setFrom] = useState(
    KEPT_LISTS.find((list) => list === route.params?.list) ?? 'saved',
  );
  return (
    <VideoGrid
      title={t('videos.library.title')}
      filter={{ from }}
      actions={
        <IconButton
          glyph={Settings}
          label={t('videos.settings.title')}
          onPress={() => openLink(links.videoSettings())}
        />
      }
      controls={
        <FilterChips
          options={KEPT_LISTS.map((value) => ({
            value,
            label: t(`videos.library.${value}.title`),
          }))}
          value={from}
          onChange={setFrom}
        />
      }
      empty={{
        icon: ICONS[from],
        title: t(`videos.library.${from}.none`),
        help: t(`videos.library.${from}.help`),
      }}
    />
  );
}
