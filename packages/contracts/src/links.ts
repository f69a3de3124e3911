declare const declared: unique symbol;

/** A path inside the app. Only `links` and `receivedLink` make one, so none can be misspelled. */
export type AppLink = string & { readonly [declared]: true };

/** Every screen's path sits under this, as the web app does on the server. */
export const LINK_ROOT = 'app';

/** One argument for each `:name` of a path. */
type PathValues<Path> = Path extends `${string}:${infer Rest}`
  ? [value: string | number, ...PathValues<Rest>]
  : [];
type Query<Name extends string> = Partial<Record<Name, string | number | undefined>>;
type QueryArgument<Name extends string> = [Name] extends [never] ? [] : [query?: Query<Name>];

interface LinkBuilder<Path, Name extends string> {
  (...values: [...PathValues<Path>, ...QueryArgument<Name>]): AppLink;
  /** The path as the navigator matches it, such as `wallet/receipt/:id`. */
  readonly pattern: string;
}

/** Declares a path, followed by the names that its query may hold. */
function link<Path extends `/${string}`, Name extends string = never>(
  path: Path,
  ...queryNames: Name[]
): LinkBuilder<Path, NoInfer<Name>> {
  function build(...values: unknown[]): AppLink {
    const filled = path.replace(/:\w+/g, () => encodeURIComponent(String(values.shift())));
    const query = (values[0] ?? {}) as Query<Name>;
    const pairs = queryNames.flatMap((name) => {
      const value = query[name];
      return value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`];
    });
    return (pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled) as AppLink;
  }
  return Object.assign(build, { pattern: path.slice(1) });
}

/** Stored notices, receipts and printed codes hold these paths, so a released one never changes. */
export const links = {
  home: link('/'),
  signIn: link('/sign-in'),
  help: link('/help', 'topic'),
  terms: link('/terms'),
  privacyPolicy: link('/privacy'),
  notices: link('/notices'),
  person: link('/people/:id'),

  wallet: link('/wallet'),
  newCashOut: link('/wallet/cashout'),
  cashOut: link('/wallet/cashout/:id'),
  cashOuts: link('/wallet/cashouts'),
  gifts: link('/wallet/gifts'),
  gift: link('/wallet/gifts/:id'),
  history: link('/wallet/history', 'focus'),
  partners: link('/wallet/partners', 'kind'),
  receipt: link('/wallet/receipt/:id', 'just'),
  objectToMistake: link('/wallet/receipt/:id/object'),
  refund: link('/wallet/receipt/:id/refund'),
  reportMistake: link('/wallet/receipt/:id/report'),
  receive: link('/wallet/receive'),
  paymentRequests: link('/wallet/requests', 'box'),
  askForMoney: link('/wallet/requests/new'),
  statement: link('/wallet/statement'),
  newTopUp: link('/wallet/topup'),
  topUp: link('/wallet/topup/:id'),
  transfer: link('/wallet/transfer', 'to', 'by', 'amount', 'note'),
  verification: link('/wallet/verification'),

  agent: link('/agent'),
  agentDeposit: link('/agent/deposit'),
  agentPickup: link('/agent/pickup'),
  agentMovement: link('/agent/movements/:id'),

  videos: link('/videos'),
  video: link('/videos/:id', 'show', 'list', 'q', 'topic', 'authorId'),
  exploreVideos: link('/videos/explore'),
  myVideos: link('/videos/mine'),
  newVideo: link('/videos/new'),
  editVideo: link('/videos/:id/edit'),
  videoLibrary: link('/videos/library', 'list'),
  videoSettings: link('/videos/settings'),
  creator: link('/creators/:id'),
  editIntroduction: link('/settings/introduction'),

  chats: link('/chats'),
  chat: link('/chats/:id'),
  chatWith: link('/chats/with/:userId'),

  jobs: link('/jobs'),
  job: link('/jobs/:id'),
  jobApplicants: link('/jobs/:id/applicants'),
  editJob: link('/jobs/:id/edit'),
  myJobs: link('/jobs/mine'),
  newJob: link('/jobs/new'),

  market: link('/market'),
  listing: link('/market/:id'),
  editListing: link('/market/:id/edit'),
  myListings: link('/market/mine'),
  newListing: link('/market/new'),

  projects: link('/projects'),
  project: link('/projects/:id'),
  editProject: link('/projects/:id/edit'),
  holdings: link('/projects/holdings'),
  myProjects: link('/projects/mine'),
  newProject: link('/projects/new'),

  activities: link('/activities'),
  activityGroup: link('/activities/:id'),
  editActivityGroup: link('/activities/:id/edit'),
  activityMembers: link('/activities/:id/members'),
  editActivityEvent: link('/activities/events/:id/edit'),
  newActivityEvent: link('/activities/:id/events/new'),
  newActivityGroup: link('/activities/new'),

  polls: link('/polls'),
  poll: link('/polls/:id'),
  editPoll: link('/polls/:id/edit'),
  newPoll: link('/polls/new'),

  transport: link('/transport'),
  driver: link('/transport/driver'),
  seatPrices: link('/transport/driver/prices'),
  vehicle: link('/transport/driver/vehicle'),
  publicLines: link('/transport/lines'),
  pastTrips: link('/transport/trips'),
  trip: link('/transport/trips/:id'),
  ambulance: link('/ambulance'),

  quran: link('/quran'),
  quranPage: link('/quran/:page', 'ayah'),
  adhkar: link('/adhkar', 'time'),

  settings: link('/settings'),
  blockedPeople: link('/settings/blocked'),
  credits: link('/settings/credits'),
  decisions: link('/settings/decisions'),
  notificationSettings: link('/settings/notifications'),
  privacy: link('/settings/privacy'),
  editProfile: link('/settings/profile'),
  security: link('/settings/security'),
  linkEmail: link('/settings/security/email'),
  changePhone: link('/settings/security/phone'),
  changePin: link('/settings/security/pin'),
  resetPin: link('/settings/security/reset'),
  unfreeze: link('/settings/security/unfreeze'),
  sessions: link('/settings/sessions'),
};

/** A link that was stored or sent earlier. It may name a screen that this version lacks. */
export function receivedLink(path: string): AppLink {
  return path as AppLink;
}

/** A link as it stands after the server's origin in a web address. */
export function webPath(link: AppLink): string {
  return `/${LINK_ROOT}${link}`;
}
