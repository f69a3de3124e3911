import { RADIUS, SPACE, type Tone } from '@lcs/client/tokens';
import { links, type AppLink } from '@lcs/contracts/links';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bus from 'lucide-react-native/icons/bus';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UsersRound from 'lucide-react-native/icons/users-round';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadChats } from '../../api/chats/rooms';
import { IconSquare, type Glyph } from '../../components/common/Icon';
import { CountBadge } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenLink } from '../../hooks/useOpenLink';
import { makeStyles } from '../../theme/theme';

const SECTIONS = [
  { name: 'Videos', path: links.videos(), icon: Clapperboard, tone: 'pink' },
  { name: 'Chats', path: links.chats(), icon: MessagesSquare, tone: 'blue' },
  { name: 'Transport', path: links.transport(), icon: Bus, tone: 'amber' },
  { name: 'Projects', path: links.projects(), icon: Sprout, tone: 'green' },
  { name: 'Activities', path: links.activities(), icon: UsersRound, tone: 'purple' },
  { name: 'Polls', path: links.polls(), icon: Vote, tone: 'red' },
  { name: 'Quran', path: links.quran(), icon: BookOpen, tone: 'teal' },
  { name: 'Adhkar', path: links.adhkar(), icon: Sunrise, tone: 'accent' },
] as const satisfies { name: string; path: AppLink; icon: Glyph; tone: Tone }[];

export function SectionGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const unreadChats = useUnreadChats();
  const flexBasis = useIsLargeText() ? '40%' : '21%';
  return (
    <View style={styles.grid}>
      {SECTIONS.map(({ name, path, icon, tone }) => (
        <Touchable key={name} onPress={() => openLink(path)} style={[styles.tile, { flexBasis }]}>
          <IconSquare glyph={icon} tone={tone} />
          <Text variant="small" ink="body" centered numberOfLines={1} adjustsFontSizeToFit>
            {t(`home.sections.${name}`)}
          </Text>
          {name === 'Chats' && unreadChats > 0 && (
            <View style={styles.badge}>
              <CountBadge count={unreadChats} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  badge: { position: 'absolute', top: SPACE.xs, end: SPACE.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACE.md,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
