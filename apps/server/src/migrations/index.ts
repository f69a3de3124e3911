import type { Config } from '../platform/config';
import type { Db } from '../platform/database/tables';
import accounts from './001_accounts';
import ledger from './002_ledger';
import security from './003_security';
import media from './004_media';
import wallet from './005_wallet';
import verification from './006_verification';
import funding from './007_funding';
import gifts from './008_gifts';
import videos from './009_videos';
import transcoding from './010_transcoding';
import moderation from './011_moderation';
import chats from './012_chats';
import activities from './013_activities';
import polls from './014_polls';
import jobs from './015_jobs';
import market from './016_market';
import projects from './017_projects';
import transport from './018_transport';
import ambulance from './019_ambulance';
import worship from './020_worship';
import privacy from './021_privacy';
import operations from './022_operations';
import endedProjects from './023_ended_projects';
import sessionDevices from './024_session_devices';
import postRetries from './025_post_retries';
import proposalRetries from './026_proposal_retries';
import communityRetries from './027_community_retries';
import historyIndex from './028_history_index';
import exactNames from './029_exact_names';
import feedCaptions from './030_feed_captions';
import balancedEntries from './031_balanced_entries';
import staff from './032_staff';
import identity from './033_identity';
import holds from './034_holds';
import bank from './035_bank';
import agents from './036_agents';
import oversight from './037_oversight';
import ranking from './038_ranking';
import files from './039_files';
import floods from './040_floods';
import sections from './041_sections';
import service from './042_service';
import travel from './043_travel';
import verseBookmarks from './044_verse_bookmarks';

/** Statements, or code for stored values that only the server can work out anew. */
export type Migration = string | ((trx: Db, config: Config) => Promise<void>);

/** Run in the order of their names. Once released, a migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_ledger': ledger,
  '003_security': security,
  '004_media': media,
  '005_wallet': wallet,
  '006_verification': verification,
  '007_funding': funding,
  '008_gifts': gifts,
  '009_videos': videos,
  '010_transcoding': transcoding,
  '011_moderation': moderation,
  '012_chats': chats,
  '013_activities': activities,
  '014_polls': polls,
  '015_jobs': jobs,
  '016_market': market,
  '017_projects': projects,
  '018_transport': transport,
  '019_ambulance': ambulance,
  '020_worship': worship,
  '021_privacy': privacy,
  '022_operations': operations,
  '023_ended_projects': endedProjects,
  '024_session_devices': sessionDevices,
  '025_post_retries': postRetries,
  '026_proposal_retries': proposalRetries,
  '027_community_retries': communityRetries,
  '028_history_index': historyIndex,
  '029_exact_names': exactNames,
  '030_feed_captions': feedCaptions,
  '031_balanced_entries': balancedEntries,
  '032_staff': staff,
  '033_identity': identity,
  '034_holds': holds,
  '035_bank': bank,
  '036_agents': agents,
  '037_oversight': oversight,
  '038_ranking': ranking,
  '039_files': files,
  '040_floods': floods,
  '041_sections': sections,
  '042_service': service,
  '043_travel': travel,
  '044_verse_bookmarks': verseBookmarks,
};
