import { cityName, personName } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import type { Creator } from '@lcs/contracts/api/creators';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { refreshVideoLists } from '../../api/videos/cache';
import { setFollowing, useChoice, useCreator } from '../../api/videos/reactions';
import { Avatar } from '../../components/common/Avatar';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Loaded, usableData } from '../../components/common/Loaded';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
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

function CreatorCard({ creator }: { creator: Creator }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id } = creator;
  const isMe = useMe().id === id;
  const follow = useChoice(id, creator.isFollowing, creator.followers);
  const name = personName(creator);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={64} />
        <Stack gap="none" fill>
          <Text variant="heading">{name}</Text>
          {creator.city && <Text variant="caption">{cityName(creator.city)}</Text>}
        </Stack>
      </Row>
      <Row style={styles.figures}>
        <Figure count={creator.videos} label={t('videos.figures.videos')} />
        <Figure count={follow.count} label={t('videos.figures.followers')} />
        <Figure count={creator.likes} label={t('videos.figures.likes')} />
      </Row>
      {isMe ? (
        <Button
          compact
          kind="secondary"
          label={t('videos.mine')}
          onPress={() => openLink(links.myVideos())}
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
  if (!creator && query.error)
    return (
      <Screen title={t('videos.creator')}>
        <Loaded query={query}>{() => null}</Loaded>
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
      header={creator ? <CreatorCard creator={creator} /> : <RowsSkeleton count={1} />}
      empty={{ icon: Clapperboard, title: t('videos.none'), help: t('videos.noneByCreator') }}
      onRefresh={refreshVideoLists}
    />
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: SPACE.xs }, fill: { flex: 1 } });
