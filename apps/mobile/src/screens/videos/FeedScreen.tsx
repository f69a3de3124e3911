import { cityName } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { RADIUS } from '@lcs/client/tokens';
import { videoTopic } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshVideoLists } from '../../api/videos/cache';
import { KEPT_LISTS, type Playlist } from '../../api/videos/feeds';
import { Banner } from '../../components/common/Banner';
import type { PlacardProps } from '../../components/common/Placard';
import { UploadProgress } from '../../components/media/UploadProgress';
import { useBrowsedCity } from '../../context/session';
import { useDarkSheets } from '../../hooks/useDarkSheets';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ForcedScheme, makeStyles } from '../../theme/theme';
import { FeedFooter, FeedHeader, type FeedTab } from './feed/bars';
import { Reel } from './feed/Reel';
import { STAGE_COLOR } from './Shade';

/** A video, and the list that it was opened from, which the feed goes on with. */
type Link = { id: string } & Partial<Record<'authorId' | 'q' | 'topic' | 'list' | 'show', string>>;

/** Undefined for the main feed, which has its tabs. */
function playlistOf({ list, authorId, q, topic }: Link): Playlist | undefined {
  if (list === 'mine') return list;
  const filter = {
    from: KEPT_LISTS.find((kept) => kept === list),
    authorId,
    q,
    topic: videoTopic.safeParse(topic).data,
  };
  return Object.values(filter).some(Boolean) ? filter : undefined;
}

function Feed({ link }: { link?: Link }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useDarkSheets();
  const city = useBrowsedCity();
  const [visit, setVisit] = useState<{ tab: FeedTab; number: number }>({
    tab: link ? 'latest' : 'forYou',
    number: 0,
  });
  const { tab, number } = visit;
  const start = number === 0 ? link : undefined;

  const linkedList = link && playlistOf(link);
  const playlists: Record<FeedTab, Playlist> = {
    forYou: { from: 'for_you' },
    latest: linkedList ?? {},
    city: { city },
    following: { from: 'following' },
  };

  function open(next: FeedTab): void {
    if (next === tab) void refreshVideoLists();
    setVisit({ tab: next, number: number + 1 });
  }

  const post = { label: t('videos.post'), onPress: () => openLink(links.newVideo()) };
  const empty: PlacardProps =
    tab === 'following'
      ? {
          icon: Users,
          title: t('videos.noFollowed'),
          help: t('videos.noFollowedHelp'),
          action: { label: t('videos.watchOthers'), onPress: () => open('forYou') },
        }
      : {
          icon: Clapperboard,
          title:
            tab === 'city' ? t('videos.noneInCity', { city: cityName(city) }) : t('videos.none'),
          help: t('videos.noneHelp'),
          action: post,
        };

  return (
    <View style={styles.stage}>
      {isFocused && <StatusBar style="light" />}
      <Reel
        key={number}
        playlist={playlists[tab]}
        startId={start?.id}
        opensComments={start?.show === 'comments'}
        empty={empty}
        onRefresh={() => open(tab)}
      />
      <FeedHeader tab={linkedList ? undefined : tab} onTab={open}>
        {!isOnline && (
          <View style={styles.banner}>
            <Banner tone="amber" icon={WifiOff} text={t('videos.offline')} />
          </View>
        )}
        <UploadProgress onlyCurrent />
      </FeedHeader>
      <FeedFooter />
    </View>
  );
}

export function FeedScreen(): ReactNode {
  return (
    <ForcedScheme value="dark">
      <Feed />
    </ForcedScheme>
  );
}

export function LinkedVideoScreen({ route: { params } }: StaticScreenProps<Link>): ReactNode {
  return (
    <ForcedScheme value="dark">
      <Feed key={JSON.stringify(params)} link={params} />
    </ForcedScheme>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: STAGE_COLOR },
  banner: { borderRadius: RADIUS.control, backgroundColor: colors.page },
}));
