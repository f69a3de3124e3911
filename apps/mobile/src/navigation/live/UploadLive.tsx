import { refresh } from '@lcs/client/queries';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { startCourier } from '../../api/upload/courier';
import { toastError } from '../../components/common/toasts';

/** Keeps posted videos uploading, whatever screen is open. */
export function UploadLive(): ReactNode {
  const { t } = useTranslation();
  const onPosted = useEffectEvent(() => {
    toast.success(t('upload.arrived'));
    void refresh(videoRoutes.mine.path);
  });
  useEffect(() => startCourier({ onPosted: () => onPosted(), onFailed: toastError }), []);
  return null;
}
