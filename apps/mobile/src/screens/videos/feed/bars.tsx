import { RADIUS, SIZE, SPACE } from '@lcs/client/tokens';
import { links, type AppLink } from '@lcs/contracts/links';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import UserRound from 'lucide-react-native/icons/user-round';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOutbox } from '../../../api/upload/outbox';
import { IconButton } from '../../../components/common/Button';
import { Icon, type Glyph } from '../../../components/common/Icon';
import { CountBadge } from '../../../components/common/Pill';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { Row } from '../../../components/layout/Stack';
import { useMe } from '../../../context/session';
import { useGoBack } from '../../../hooks/useGoBack';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { makeStyles } from '../../../theme/theme';
import { usePlayback } from '../player/players';

const TABS = ['forYou', 'following', 'city', 'latest'] as const;
export type FeedTab = (typeof TABS)[number];

/** Four tabs in large letters need this much. */
const ROOMY_WIDTH = 380;

interface HeaderProps {
  /** Undefined for a creator's videos or a search, which have no tabs. */
  tab: FeedTab | undefined;
  onTab: (tab: FeedTab) => void;
  /** Banners, beneath the tabs. */
  children: ReactNode;
}

export function FeedHeader({ tab, onTab, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const isMuted = usePlayback((playback) => playback.isMuted);
  return (
    <View style={[styles.header, { top: useSafeAreaInsets().top }]}>
      <Row spread gap="xs" style={styles.through}>
        <IconButton
          bare
          directional
          glyph={ChevronLeft}
          label={t('common.back')}
          onPress={goBack}
        />
        {tab && (
          <View role="tablist" style={styles.tabs}>
            {TABS.map((each) => (
              <Touchable
                key={each}
                role="tab"
                aria-selected={each === tab}
                onPress={() => onTab(each)}
                style={styles.tab}
              >
                <Text
                  variant={isNarrow ? 'small' : 'rowTitle'}
                  ink={each === tab ? 'strong' : 'body'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`videos.tabs.${each}`)}
                </Text>
                <View style={[styles.mark, each === tab && styles.marked]} />
              </Touchable>
            ))}
          </View>
        )}
        <IconButton
          bare
          glyph={isMuted ? VolumeX : Volume2}
          ink={isMuted ? 'accent' : 'strong'}
          label={t(isMuted ? 'videos.unmute' : 'videos.mute')}
          onPress={() => usePlayback.setState({ isMuted: !isMuted })}
        />
      </Row>
      {children}
    </View>
  );
}

interface PlaceProps {
  glyph: Glyph;
  label: string;
  path: AppLink;
  /** How many things there need the user. */
  waiting?: number;
}

function Place({ glyph, label, path, waiting = 0 }: PlaceProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Touchable onPress={() => openLink(path)} style={styles.place}>
      <Row gap="xs">
        <Icon glyph={glyph} ink="body" />
        {waiting > 0 && <CountBadge count={waiting} />}
      </Row>
      <Text variant="small" ink="body" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FeedFooter(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const myId = useMe().id;
  const failedUploads = useOutbox(({ items }) => items.filter(({ failure }) => failure).length);
  return (
    <Row gap="none" style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Place glyph={Search} label={t('videos.explore')} path={links.exploreVideos()} />
      <Place glyph={Bookmark} label={t('videos.library.title')} path={links.videoLibrary()} />
      <Touchable
        aria-label={t('videos.post')}
        onPress={() => openLink(links.newVideo())}
        style={styles.place}
      >
        <View style={styles.post}>
          <Icon glyph={Plus} ink="onAccent" size={24} />
        </View>
      </Touchable>
      <Place
        glyph={Clapperboard}
        label={t('videos.mine')}
        path={links.myVideos()}
        waiting={failedUploads}
      />
      <Place glyph={UserRound} label={t('videos.myPageShort')} path={links.creator(myId)} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    start: 0,
    end: 0,
    padding: SPACE.sm,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  through: { pointerEvents: 'box-none' },
  tabs: { flex: 1, maxWidth: 320, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  mark: { width: 24, height: 3, borderRadius: RADIUS.pill },
  marked: { backgroundColor: colors.accentFill },
  footer: { backgroundColor: colors.page },
  place: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center' },
  post: {
    width: 56,
    height: 38,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
}));
