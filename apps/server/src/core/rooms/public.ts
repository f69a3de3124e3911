export { messagesSeenBy, postMessage, toMessage } from './messages';
export {
  createGroupRoom,
  isMember,
  joinRoom,
  leaveRoom,
  markRoomRead,
  membersOf,
  openPrivateRoom,
  readableRoom,
  requireRoom,
} from './rooms';
export { takeBack } from './takeBack';
