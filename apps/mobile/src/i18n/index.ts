import './pluralRules';
import type { Keys } from '@lcs/client/translations';
import { activities } from './activities';
import { adhkar } from './adhkar';
import { ambulance } from './ambulance';
import { auth } from './auth';
import { chats } from './chats';
import { common } from './common';
import { device } from './device';
import { funding } from './funding';
import { gifts } from './gifts';
import { help } from './help';
import { home } from './home';
import { jobs } from './jobs';
import { market } from './market';
import { moderation } from './moderation';
import { people } from './people';
import { polls } from './polls';
import { posts } from './posts';
import { projects } from './projects';
import { quran } from './quran';
import { security } from './security';
import { settings } from './settings';
import { transport } from './transport';
import { upload } from './upload';
import { videos } from './videos';
import { wallet } from './wallet';

/** The Arabic and the English are both model-written. */
export const STRINGS = {
  activities,
  adhkar,
  ambulance,
  auth,
  chats,
  common,
  device,
  funding,
  gifts,
  help,
  home,
  jobs,
  market,
  moderation,
  people,
  polls,
  posts,
  projects,
  quran,
  security,
  settings,
  transport,
  upload,
  videos,
  wallet,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Keys<typeof STRINGS> };
  }
}
