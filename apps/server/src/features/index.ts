import type { Context } from '../context';
import { activities } from './activities/index';
import { ambulance } from './ambulance/index';
import { appLinks } from './appLinks/index';
import { bank } from './bank/index';
import { chats } from './chats/index';
import { gifts } from './gifts/index';
import { jobs } from './jobs/index';
import { market } from './market/index';
import { people } from './people/index';
import { polls } from './polls/index';
import { privacy } from './privacy/index';
import { projects } from './projects/index';
import { staff } from './staff/index';
import { system } from './system/index';
import { transport } from './transport/index';
import { verification } from './verification/index';
import { videos } from './videos/index';
import { wallet } from './wallet/index';
import { worship } from './worship/index';

export const FEATURES: ((context: Context) => void)[] = [
  system,
  appLinks,
  wallet,
  bank,
  verification,
  gifts,
  staff,
  people,
  videos,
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
