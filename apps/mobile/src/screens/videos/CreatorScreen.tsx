import { cityName, personName } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import type { Creator } from '@lcs/contracts/api/creators';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { unblockPerson } from '../../api/people/blocks';
import { usePublicProfile } from '../../api/people/profile';
import { refreshVideoLists } from '../../api/videos/cache';
import { useCreator } from '../../api/videos/creators';
import { setFollowing, useChoice } from '../../api/videos/reactions';
import { unmuteCreator } from '../../api/videos/steering';
import { Avatar } from '../../components/common/Avatar';
import { Banner } from '../../components/common/Banner';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { Screen } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useCountText } from './useCountText';
import { VideoGrid } from './VideoGrid';

function Figure({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <Stack gap="none" fill accessible>
      <Text variant="amount" centered>
        {useCountText()(count)}
      </Text>
      <Text variant="caption" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Stack>
  );
}

function CreatorCard({ creator, bio }: { creator: Creator; bio?: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id } = creator;
  const isMe = useMe().id === id;
  const follow = useChoice('follow', id, creator.isFollowing, creator.followers);
  const name = personName(creator);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} photoUrl={creator.photoUrl} size={64} />
        <Stack gap="none" fill>
          <Text variant="heading">{name}</Text>
          {creator.city && <Text variant="caption">{cityName(creator.city)}</Text>}
        </Stack>
      </Row>
      {bio !== undefined && <Text>{bio}</Text>}
      <Banner
        text={creator.isMuted && t('videos.isMuted')}
        action={{
          label: t('videos.unmuteCreator'),
          onPress: () => unmuteCreator(id).catch(toastError),
        }}
      />
      <Row style={styles.figures}>
        <Figure count={creator.videos} label={t('videos.figures.videos')} />
        <Figure count={follow.count} label={t('videos.figures.followers')} />
        <Figure count={creator.likes} label={t('videos.figures.likes')} />
      </Row>
      {isMe ? (
        <Button
          compact
          kind="secondary"
          label={t('people.editIntroduction')}
          onPress={() => openLink(links.editIntroduction())}
        />
      ) : (
        <Row>
          <Button
            compact
            kind={follow.isOn ? 'secondary' : 'primary'}
            label={t(follow.isOn ? 'videos.unfollow' : 'videos.follow')}
            onPress={() => setFollowing(id, !follow.isOn)}
            style={styles.fill}
          />
          <IconButton
            glyph={MessageCircle}
            label={t('videos.message')}
            onPress={() => openLink(links.chatWith(id))}
          />
          <IconButton
            glyph={Gift}
            label={t('videos.gift')}
            onPress={() => openGiftSheet({ toId: id, name, context: 'profile' })}
          />
        </Row>
      )}
    </Card>
  );
}

export function CreatorScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id } = route.params;
  const query = useCreator(id);
  const creator = usableData(query);
  const profile = usableData(usePublicProfile(id));
  const bio = profile?.bio?.visibility === 'live' ? profile.bio.text : undefined;
  if (!creator && query.error)
    return (
      <Screen title={t('videos.creator')}>
        {profile?.isBlocked ? (
          <Placard
            icon={Ban}
            tone="amber"
            title={personName(profile)}
            help={t('people.youBlocked')}
            action={{ label: t('people.unblock.action'), onPress: () => unblockPerson(profile) }}
          />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </Screen>
    );
  return (
    <VideoGrid
      title={t('videos.creator')}
      filter={{ authorId: id }}
      actions={
        <IconButton
          glyph={UserRound}
          label={t('videos.profile')}
          onPress={() => openLink(links.person(id))}
        />
      }
      header={creator ? <CreatorCard creator={creator} bio={bio} /> : <RowsSkeleton count={1} />}
      empty={{ icon: Clapperboard, title: t('videos.none'), help: t('videos.noneByCreator') }}
      onRefresh={refreshVideoLists}
    />
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: SPACE.xs }, fill: { flex: 1 } });
