import { cityName, formatDate, metaLine, personName } from '@lcs/client/format';
import { SIZE, SPACE } from '@lcs/client/tokens';
import type { PublicProfile } from '@lcs/contracts/api/people';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openGiftSheet } from '../../api/gifts/giftSheet';
import { openReport } from '../../api/moderation/reportSheet';
import { blockPerson, unblockPerson } from '../../api/people/blocks';
import { usePublicProfile } from '../../api/people/profile';
import { Avatar } from '../../components/common/Avatar';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { StatusTag } from '../../components/common/Pill';
import { Bone, Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow, Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list/ListRow';
import { ChatButton } from '../../components/post/ChatButton';
import { useMe } from '../../context/session';
import { PayButton } from '../../components/money/PayButton';
import { useOpenLink } from '../../hooks/useOpenLink';

const AVATAR_SIZE = 88;
const PARTS = ['photo', 'bio'] as const;

function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Stack style={styles.identity}>
        <Bone width={AVATAR_SIZE} height={AVATAR_SIZE} />
        <Bone width="55%" height={28} />
        <Bone width="40%" />
      </Stack>
      <Bone height={SIZE.control} />
      <Bone height={2 * SIZE.control} />
    </Skeleton>
  );
}

function Identity({ person }: { person: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.identity}>
      <Avatar name={personName(person)} photoUrl={person.photoUrl} size={AVATAR_SIZE} />
      <Text variant="title" centered>
        {personName(person)}
      </Text>
      <Text variant="caption" centered>
        {metaLine(
          person.city && cityName(person.city),
          t('people.joined', { date: formatDate(person.joinedAt, 'MMMM YYYY') }),
        )}
      </Text>
      {person.bio?.visibility === 'live' && <Text centered>{person.bio.text}</Text>}
      {person.isVerified && <StatusTag status="verified" />}
    </Stack>
  );
}

function Profile({ person }: { person: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, isBlocked, isReachable } = person;
  const isMe = useMe().id === id;
  return (
    <>
      <Identity person={person} />
      {isMe && (
        <Button
          kind="secondary"
          label={t('people.editIntroduction')}
          onPress={() => openLink(links.editIntroduction())}
        />
      )}
      <Banner text={isMe && t('people.ownProfile')} />
      <Banner
        tone="amber"
        icon={Ban}
        text={!isReachable && t(isBlocked ? 'people.youBlocked' : 'people.unreachable')}
      />
      {isReachable && !isMe && (
        <ButtonRow>
          <ChatButton userId={id} label={t('people.message')} />
          <Button
            kind="secondary"
            icon={Gift}
            label={t('people.gift')}
            onPress={() =>
              openGiftSheet({ toId: id, name: personName(person), context: 'profile' })
            }
          />
          <PayButton userId={id} />
        </ButtonRow>
      )}
      {isReachable && (
        <RowGroup>
          <ListRow
            icon={Clapperboard}
            title={t('people.videos')}
            onPress={() => openLink(links.creator(id))}
          />
        </RowGroup>
      )}
      {!isMe && (
        <RowGroup>
          <ListRow
            icon={Ban}
            tone={isBlocked ? 'grey' : 'red'}
            title={t(isBlocked ? 'people.unblock.action' : 'people.block.action')}
            onPress={() => (isBlocked ? unblockPerson(person) : blockPerson(person))}
          />
          <ListRow
            icon={Flag}
            tone="amber"
            title={t('common.report')}
            onPress={() => openReport({ targetType: 'profile', targetId: id })}
          />
          {PARTS.map((name) => {
            const part = person[name];
            return (
              part && (
                <ListRow
                  key={name}
                  icon={Flag}
                  tone="amber"
                  title={t(`people.report.${name}`)}
                  onPress={() => openReport({ targetType: 'introduction', targetId: part.id })}
                />
              )
            );
          })}
        </RowGroup>
      )}
    </>
  );
}

export function PersonScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const profile = usePublicProfile(route.params.id);
  return (
    <Screen title={t('people.profile')} onRefresh={profile.refetch}>
      <Loaded query={profile} skeleton={<ProfileSkeleton />}>
        {(person) => <Profile person={person} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACE.md },
});
