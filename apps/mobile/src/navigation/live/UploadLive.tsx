import { labelled } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { onConnected, useServerEvent } from '@lcs/client/socket';
import { errorText } from '@lcs/client/translations';
import { videoRoutes, videoUpdated } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { usePostingBar } from '../../api/posts/usePostingBar';
import { startCourier } from '../../api/upload/courier';
import { recoverRecording } from '../../api/upload/draft';
import { standingOf, useActivity, useOutbox } from '../../api/upload/outbox';
import { checkOutcomes, retryOutgoing } from '../../api/upload/outcome';
import { refreshVideoLists } from '../../api/videos/cache';
import { confirm } from '../../components/common/confirm';
import { StayAwake } from '../../components/common/StayAwake';
import { toastFailure } from '../../components/common/toasts';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useLink } from '../../services/network';

/** Keeps posted videos uploading, whatever screen is open, and their recordings safe until they are live. */
export function UploadLive(): ReactNode {
  const { t } = useTranslation();
  const userId = useMe().id;
  const openLink = useOpenLink();
  const link = useLink();
  const standings = useOutbox().items.map((item) => standingOf(item, link));
  const needsWifi = standings.includes('needsWifi');
  const isOutage = useActivity(({ step }) => step === 'waiting');

  const onPosted = useEffectEvent(() => {
    toast.success(t('upload.arrived'));
    void refresh(videoRoutes.mine.path);
  });
  const onFailed = useEffectEvent((error: Error) =>
    toastFailure(labelled(t('upload.steps.failed'), errorText(error))),
  );
  const askAboutData = useEffectEvent(() =>
    toast(t('upload.wifiToast'), { onPress: () => openLink(links.myVideos()) }),
  );
  const offerRecording = useEffectEvent(async () => {
    const question = { title: t('upload.found'), message: t('upload.foundHelp') };
    if (await confirm({ ...question, action: t('common.continue') })) openLink(links.newVideo());
  });

  useEffect(
    () =>
      startCourier(userId, {
        onPosted: () => onPosted(),
        onWithdrawn: () => void refreshVideoLists(),
        onFailed: (error) => onFailed(error),
      }),
    [userId],
  );
  useServerEvent(videoUpdated, () => void checkOutcomes());
  useEffect(() => {
    const check = (): void => void checkOutcomes();
    check();
    // Some networks pass calls but no socket.
    const stops = [onConnected(check), focusManager.subscribe((isBack) => isBack && check())];
    return () => stops.forEach((stop) => stop());
  }, []);
  const isBarred = usePostingBar() !== undefined;
  useEffect(() => {
    if (isBarred) return;
    for (const { id, failure } of useOutbox.getState().items)
      if (failure?.code === 'suspended' || failure?.code === 'banned') retryOutgoing(id);
  }, [isBarred]);
  useEffect(() => void (needsWifi && askAboutData()), [needsWifi]);
  useEffect(() => {
    recoverRecording().then(
      (isFound) => void (isFound && offerRecording()),
      (error: Error) => onFailed(error),
    );
  }, []);

  // A phone that sleeps stops sending, and iOS then spoils a compression.
  return standings.includes('ready') && !isOutage && <StayAwake />;
}
