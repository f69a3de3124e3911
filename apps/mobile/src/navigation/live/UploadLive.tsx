import { labelled } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { startCourier } from '../../api/upload/courier';
import { refreshVideoLists } from '../../api/videos/cache';

/** Keeps posted videos uploading, whatever screen is open. */
export function UploadLive(): ReactNode {
  const { t } = useTranslation();
  const onPosted = useEffectEvent(() => {
    toast.success(t('upload.arrived'));
    void refresh(videoRoutes.mine.path);
  });
  const onFailed = useEffectEvent((error: Error) => {
    toast.error(labelled(t('upload.steps.failed'), errorText(error)));
  });
  useEffect(
    () =>
      startCourier({
        onPosted: () => onPosted(),
        onWithdrawn: () => void refreshVideoLists(),
        onFailed: (error) => onFailed(error),
      }),
    [],
  );
  return null;
}
