import type { VideoStatus } from '@lcs/contracts/api/videos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusTag } from '../../components/common/Pill';

/** Its holder keeps a long name beside it from squeezing it. */
export function VideoStatusTag({ status }: { status: VideoStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <StatusTag status={status} label={status === 'failed' ? t('videos.notPosted') : undefined} />
    </View>
  );
}
