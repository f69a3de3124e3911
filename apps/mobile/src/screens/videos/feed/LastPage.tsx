import { useIsOnline, type PagedQuery } from '@lcs/client/queries';
import { SPACE } from '@lcs/client/tokens';
import type { Video } from '@lcs/contracts/api/videos';
import { Refusal } from '@lcs/contracts/refusal';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailedPlacard, Placard } from '../../../components/common/Placard';
import { Bone, Skeleton } from '../../../components/common/Skeleton';

/** Where a video's name and caption will be. */
export function PageSkeleton(): ReactNode {
  return (
    <View style={styles.bones}>
      <Skeleton>
        <Bone width="45%" height={34} />
        <Bone width="75%" />
        <Bone width="35%" />
      </Skeleton>
    </View>
  );
}

/** What follows the last video in hand: more on their way, a failure to get them, or the end. */
export function LastPage({
  reel: { hasNextPage, isFetching, error, fetchNextPage },
  onRefresh,
}: {
  reel: PagedQuery<Video>;
  onRefresh: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failure = isOnline ? error : new Refusal('unreachable');
  if (hasNextPage && (isFetching || !failure)) return <PageSkeleton />;
  return (
    <View style={styles.centre}>
      {hasNextPage ? (
        <FailedPlacard error={failure} retry={() => fetchNextPage()} />
      ) : (
        <Placard
          icon={CircleCheck}
          tone="green"
          title={t('videos.allSeen')}
          action={{ label: t('videos.fromNewest'), onPress: onRefresh }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
  bones: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: SPACE.gutter,
    paddingBottom: SPACE.section,
  },
});
