import { useServerEvent } from '@lcs/client/socket';
import { messageArrived } from '@lcs/contracts/api/chats';
import { rideRequestsChanged } from '@lcs/contracts/api/drivers';
import { focusManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { dismissNews, tellOfMessage, tellOfNotice, tellOfRide } from '../../api/news/news';
import { backgroundTask } from '../../services/backgroundTask';
import { push } from '../../services/push';
import { savedStore } from '../../storage/savedStore';

const usePermission = savedStore('device', 'notifications', { wasAsked: false });

/** Android would ask again after a refusal, at every start. */
async function askOnce(): Promise<void> {
  if (usePermission.getState().wasAsked) return;
  await push.register();
  usePermission.setState({ wasAsked: true });
}

/** Raises a notification for whatever arrives while the app is out of sight. */
export function NewsLive(): ReactNode {
  useServerEvent(messageArrived, (message) => void tellOfMessage(message));
  useServerEvent(rideRequestsChanged, ({ id, isOpen }) => isOpen && void tellOfRide(id));
  useEffect(() => push.onMessage((notice) => void tellOfNotice(notice)), []);
  useEffect(() => focusManager.subscribe((isBack) => isBack && void dismissNews()), []);
  useEffect(() => void Promise.allSettled([askOnce(), backgroundTask.start()]), []);
  return null;
}
