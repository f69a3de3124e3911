import type { Context } from '../context';
import { identity } from './identity/index';
import { media } from './media/index';
import { moderation } from './moderation/index';
import { notices } from './notices/index';
import { rooms } from './rooms/index';

export const CORE: ((context: Context) => void)[] = [notices, identity, media, moderation, rooms];
