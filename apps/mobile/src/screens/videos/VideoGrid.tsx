import type { PagedQuery } from '@lcs/client/queries';
import type { Video } from '@lcs/contracts/api/videos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVideoList } from '../../api/videos/feeds';
import type { PlacardProps } from '../../components/common/Placard';
import { Bone, Skeleton } from '../../components/common/Skeleton';
import { Row } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { inRowsOf } from './videos.model';
import { TILE_SHAPE, VideoTile, type ListFilter } from './VideoTile';

const COLUMNS = [0, 1, 2];

interface Props {
  title: string;
  filter: ListFilter;
  controls?: ReactNode;
  header?: ReactNode;
  empty: PlacardProps;
  actions?: ReactNode;
  onRefresh?: () => unknown;
}

function GridSkeleton(): ReactNode {
  return (
    <Skeleton>
      {COLUMNS.map((row) => (
        <Row key={row}>
          {COLUMNS.map((column) => (
            <View key={column} style={[styles.cell, TILE_SHAPE]}>
              <Bone height="100%" />
            </View>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

/** A screen of posters. It is a list of rows, as FlashList's own grid is wrong right to left. */
export function VideoGrid({ filter, ...screen }: Props): ReactNode {
  const videos = useVideoList(filter);
  const rows = { ...videos, data: videos.data && inRowsOf(COLUMNS.length, videos.data) };
  return (
    <ListScreen
      {...screen}
      query={rows as PagedQuery<{ id: string; items: Video[] }>}
      skeleton={<GridSkeleton />}
      renderItem={({ items }) => (
        <Row>
          {COLUMNS.map((column) => (
            <View key={column} style={styles.cell}>
              {items[column] && (
                <VideoTile video={items[column]} filter={filter} style={styles.tile} />
              )}
            </View>
          ))}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, tile: { width: '100%' } });
