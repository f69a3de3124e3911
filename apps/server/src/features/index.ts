import type { Context } from '../context';
import { accounts } from './accounts/index';
import { activities } from './activities/index';
import { ambulance } from './ambulance/index';
import { authenticator } from './authenticator/index';
import { cashouts } from './cashouts/index';
import { chats } from './chats/index';
import { gifts } from './gifts/index';
import { jobs } from './jobs/index';
import { market } from './market/index';
import { media } from './media/index';
import { moderation } from './moderation/index';
import { notices } from './notices/index';
import { people } from './people/index';
import { polls } from './polls/index';
import { privacy } from './privacy/index';
import { projects } from './projects/index';
import { security } from './security/index';
import { staff } from './staff/index';
import { system } from './system/index';
import { topups } from './topups/index';
import { transcoding } from './transcoding/index';
import { transport } from './transport/index';
import { verification } from './verification/index';
import { videos } from './videos/index';
import { wallet } from './wallet/index';
import { worship } from './worship/index';

export const FEATURES: ((context: Context) => void)[] = [
  system,
  accounts,
  authenticator,
  notices,
  media,
  security,
  wallet,
  topups,
  cashouts,
  verification,
  gifts,
  staff,
  people,
  transcoding,
  videos,
  moderation,
  chats,
  activities,
  polls,
  jobs,
  market,
  projects,
  transport,
  ambulance,
  worship,
  privacy,
];
