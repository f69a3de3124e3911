import { call } from '@lcs/client/call';
import { chatRoutes, type Message } from '@lcs/contracts/api/chats';
import { driverRoutes } from '@lcs/contracts/api/drivers';
import { noticeRoutes, type Notice } from '@lcs/contracts/api/notices';
import { links, receivedLink, type AppLink } from '@lcs/contracts/links';
import { identityMessages } from '@lcs/contracts/messages/identity';
import { mobilityMessages } from '@lcs/contracts/messages/mobility';
import { AppState } from 'react-native';
import { usePreferences } from '../../context/preferences';
import { onSignOut, useAccount } from '../../context/session';
import { backgroundTask } from '../../services/backgroundTask';
import { NEWS_KINDS, push, type NewsKind } from '../../services/push';
import { savedStore } from '../../storage/savedStore';

/** The newest id of each kind that the user has been told of. Ids rise with time. */
const useTold = savedStore<Partial<Record<NewsKind, string>>>('user', 'news', {});

const isInSight = (): boolean => AppState.currentState === 'active';

export async function dismissNews(): Promise<void> {
  await Promise.allSettled(NEWS_KINDS.map((kind) => push.dismissLocal(kind)));
}

onSignOut(dismissNews);
onSignOut(backgroundTask.stop);

/** In sight, the app's own toasts and badges do the telling. */
async function tell(kind: NewsKind, id: string, link: AppLink): Promise<void> {
  if (!useAccount.getState().user || id <= (useTold.getState()[kind] ?? '')) return;
  useTold.setState({ [kind]: id });
  if (!isInSight()) await Promise.allSettled([push.raiseLocal(kind, link), useTold.saved()]);
}

/** A warning that someone is in the account, or news of a ride or an ambulance, is never switched off with the likes. */
export function mayPopUp({ kind }: Notice): boolean {
  const isVital = kind in identityMessages.notices || kind in mobilityMessages.notices;
  return isVital || usePreferences.getState().showsToasts;
}

export async function tellOfNotice(notice: Notice): Promise<void> {
  const link = notice.link ? receivedLink(notice.link) : links.notices();
  if (mayPopUp(notice)) await tell('notice', notice.id, link);
}

export async function tellOfMessage({ id, roomId, sender, giftId }: Message): Promise<void> {
  const isMine = sender.id === useAccount.getState().user?.id;
  // A gift comes with a notice of its own.
  if (!isMine && !giftId && usePreferences.getState().showsToasts)
    await tell('message', id, links.chat(roomId));
}

export function tellOfRide(id: string): Promise<void> {
  return tell('ride', id, links.driver());
}

export async function lookForRides(): Promise<void> {
  if (isInSight()) return;
  const newest = (await call(driverRoutes.requests)).items.at(-1);
  if (newest) await tellOfRide(newest.id);
}

/** Asks the server for what no socket was open to hear. */
export async function lookForNews(): Promise<void> {
  const notices = await call(noticeRoutes.list);
  const notice = notices.items.find((each) => !each.isRead && mayPopUp(each));
  if (notice) await tellOfNotice(notice);

  if (useAccount.getState().user?.status === 'closing') return;
  const rooms = await call(chatRoutes.mine);
  const room = rooms.items.find(({ type, unread }) => type === 'private' && unread > 0);
  if (room?.lastMessage) await tellOfMessage(room.lastMessage);
}
