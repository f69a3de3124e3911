export { messagesSeenBy, postMessage, toMessage } from './messages';
export {
  createGroupRoom,
  isMember,
  joinRoom,
  leaveRoom,
  markRoomRead,
  openPrivateRoom,
  readableRoom,
  requireRoom,
} from './rooms';
