import { useLanguage } from '@lcs/client/language';
import { useSearch } from '@lcs/client/useSearch';
import { VIDEO_TOPIC_IDS, VIDEO_TOPICS, type VideoTopic } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/common/Chips';
import { SearchBox } from '../../components/forms/TextField';
import { useOpenLink } from '../../hooks/useOpenLink';
import { FoundCreators } from './FoundCreators';
import { VideoGrid } from './VideoGrid';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const language = useLanguage();
  const { q, ...search } = useSearch();
  const [topic, setTopic] = useState<VideoTopic>();
  const topics = VIDEO_TOPIC_IDS.map((value) => ({ value, label: VIDEO_TOPICS[value][language] }));
  return (
    <VideoGrid
      title={t('videos.explore')}
      filter={{ q, topic }}
      controls={
        <>
          <SearchBox label={t('videos.search')} {...search} />
          <FilterChips
            options={[{ value: undefined, label: t('common.all') }, ...topics]}
            value={topic}
            onChange={setTopic}
          />
        </>
      }
      header={q ? <FoundCreators q={q} /> : undefined}
      empty={
        q || topic
          ? { icon: Search, title: t('videos.noMatches'), help: t('common.noMatchesHelp') }
          : {
              icon: Clapperboard,
              title: t('videos.none'),
              help: t('videos.noneHelp'),
              action: { label: t('videos.post'), onPress: () => openLink(links.newVideo()) },
            }
      }
    />
  );
}
