import { identityRoutes } from '@lcs/contracts/api/identity';
import { activityRoutes } from '@lcs/contracts/api/activities';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { commentRoutes } from '@lcs/contracts/api/comments';
import { contactRoutes } from '@lcs/contracts/api/contact';
import { creatorRoutes } from '@lcs/contracts/api/creators';
import { driverRoutes } from '@lcs/contracts/api/drivers';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { jobRoutes } from '@lcs/contracts/api/jobs';
import { marketRoutes } from '@lcs/contracts/api/market';
import { mistakeRoutes } from '@lcs/contracts/api/mistakes';
import { noticeRoutes } from '@lcs/contracts/api/notices';
import { paymentRequestRoutes } from '@lcs/contracts/api/paymentRequests';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { projectRoutes, staffProjectRoutes } from '@lcs/contracts/api/projects';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { tripRoutes } from '@lcs/contracts/api/trips';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { worshipRoutes } from '@lcs/contracts/api/worship';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import { dinars } from '@lcs/contracts/rules/money';
import type { Actor } from '../../demo/cast';
import { fromNow } from '../../platform/clock';
import { ModerationDesk } from '../moderation';
import { IBAN, send } from '../payments';
import { joinHisGroups } from './groups';
import { samplePhoto } from '../photo';
import { askToVerify, CODE } from '../security';
import { watchAndIntroduce } from './feed';
import { TusSender } from '../tus';
import { PIN, type World } from '../world';
import { readNotices } from './identity';
import { beLookedInto } from './staff';

export const HERS = {
  name: 'Qzxleila',
  email: 'qzxmail@example.ly',
  birthDate: '1971-11-23',
  nationalNumber: '219710987654',
  device: 'Qzxphone',
  plate: '5-7654321',
  iban: IBAN,
  latitude: 32.8876543,
};
/** In everything that she writes, except where the law keeps her words. */
export const HER_WORDS = 'qzxwords';
export const HER_LEDGER_WORDS = 'qzxledger';
/** In what her friend writes, which is not hers to export. */
export const HIS_WORDS = 'qzxfriend';

const pin = PIN;
const HOME = { lat: HERS.latitude, lng: 13.19 };

/** One user who leaves a trace in every section, beside a friend who stays. */
export class FullLife {
  /** Each text that she wrote. */
  readonly written: string[] = [];
  /** The reads in which her friend can see her name or words, by what they show. */
  readonly sightings: Record<string, () => Promise<unknown>> = {};
  readonly publicUrls: string[] = [];

  constructor(
    private readonly world: World,
    readonly her: Actor,
    readonly friend: Actor,
    private readonly friendsVideoId: string,
  ) {}

  async live(): Promise<void> {
    await this.account();
    await this.videos();
    await this.chatsAndPolls();
    await this.activities();
    await this.jobsAndMarket();
    await this.travel();
    await this.projects();
    await this.wallet();
  }

  private words(place: string): string {
    const text = `${HER_WORDS} in ${place}`;
    this.written.push(text);
    return text;
  }

  private post(place: string): { title: string; description: string } {
    return { title: this.words(`${place} title`), description: this.words(`${place} text`) };
  }

  private inAWeek(): string {
    return fromNow(this.world.context.clock, 7 * DAY_MS).toISOString();
  }

  private async account(): Promise<void> {
    const { world, her, friend, sightings } = this;
    await her.call(identityRoutes.updateMe, {
      body: { name: HERS.name, birthDate: HERS.birthDate, interests: ['reading'] },
    });
    const link = await her.call(contactRoutes.requestEmailCode, { body: { email: HERS.email } });
    await her.call(contactRoutes.linkEmail, { body: { ...link, code: CODE, pin } });
    const signIn = await world.guest.call(identityRoutes.requestCode, {
      body: { email: HERS.email, deviceId: crypto.randomUUID() },
    });
    await world.guest.call(identityRoutes.verify, {
      body: { ...signIn, code: CODE, deviceName: HERS.device },
    });
    const params = await askToVerify(world, her, HERS.nationalNumber);
    await world.operator.call(verificationRoutes.approve, { params });
    await her.call(peopleRoutes.block, { params: world.secondOperator.user });
    await readNotices(her);
    await beLookedInto(world, her, HERS.name);
    await her.call(worshipRoutes.syncQuran, { body: { marked: [187] } });
    await her.call(worshipRoutes.syncAdhkar, { body: { date: libyanDay(world.now), counts: {} } });
    sightings.profile = () => friend.call(peopleRoutes.profile, { params: her.user });
    sightings.notices = () => friend.call(noticeRoutes.list);
  }

  private async videos(): Promise<void> {
    const { world, her, friend, sightings } = this;
    const desk = new ModerationDesk(world);
    const video = await desk.video(her, undefined, this.words('caption'));
    this.publicUrls.push(video.url ?? '', video.posterUrl ?? '');
    const tus = new TusSender(world.origin, her.token);
    await tus.patch(await tus.begin(1000), 0, Buffer.from('half an upload'));

    const params = { id: this.friendsVideoId };
    await her.call(videoRoutes.like, { params, body: { isLiked: true } });
    this.publicUrls.push(await watchAndIntroduce(world, her, friend, params.id, this.words('bio')));
    await her.call(creatorRoutes.follow, { params: friend.user, body: { isFollowing: true } });
    await friend.call(creatorRoutes.follow, { params: her.user, body: { isFollowing: true } });
    await her.call(commentRoutes.create, { params, body: { text: this.words('comment') } });

    const rude = await her.call(commentRoutes.create, {
      params,
      body: { text: this.words('removed comment') },
    });
    const target = { targetType: 'comment', targetId: rude.id } as const;
    await friend.call(reportRoutes.create, {
      body: { ...target, reason: 'abuse', note: HIS_WORDS },
    });
    const decision = await desk.decide(target, 'remove');
    await her.call(reportRoutes.appeal, { params: decision, body: { text: this.words('appeal') } });
    await her.call(reportRoutes.create, {
      body: {
        targetType: 'video',
        targetId: params.id,
        reason: 'spam',
        note: this.words('report'),
      },
    });
    sightings.feed = () => friend.call(videoRoutes.feed);
    sightings.video = () => friend.call(videoRoutes.one, { params: video });
    sightings.creator = () => friend.call(creatorRoutes.one, { params: her.user });
    sightings.comments = () => friend.call(commentRoutes.list, { params });
  }

  private async chatsAndPolls(): Promise<void> {
    const { her, friend, sightings } = this;
    const room = await her.call(chatRoutes.openPrivate, { body: { userId: friend.user.id } });
    const { id: mediaId } = await her.upload('chat', await samplePhoto());
    await friend.call(chatRoutes.send, { params: room, body: { text: HIS_WORDS } });
    await her.call(chatRoutes.send, { params: room, body: { text: this.words('chat'), mediaId } });
    sightings.chat = () => friend.call(chatRoutes.messages, { params: room });
    sightings.inbox = () => friend.call(chatRoutes.mine);

    const poll = await her.call(pollRoutes.create, {
      body: {
        kind: 'poll',
        question: this.words('poll'),
        options: [this.words('one option'), this.words('another option')],
        closesAt: this.inAWeek(),
      },
    });
    await her.call(pollRoutes.vote, { params: poll, body: { optionIndex: 1 } });
    const question = await friend.call(pollRoutes.create, {
      body: { kind: 'question', question: 'متى يفتح السوق؟' },
    });
    await her.call(pollRoutes.answer, { params: question, body: { text: this.words('answer') } });
    sightings.polls = () => friend.call(pollRoutes.list);
    sightings.poll = () => friend.call(pollRoutes.poll, { params: poll });
    sightings.answers = () => friend.call(pollRoutes.answers, { params: question });
  }

  private async activities(): Promise<void> {
    const { her, friend, sightings } = this;
    const { title: name, description } = this.post('group');
    const params = await her.call(activityRoutes.createGroup, {
      body: { name, description, interest: 'reading', city: 'tripoli' },
    });
    await friend.call(activityRoutes.join, { params });
    await her.call(chatRoutes.send, { params, body: { text: this.words('group room') } });
    const { title, description: place } = this.post('event');
    await her.call(activityRoutes.createEvent, {
      params,
      body: { title, place, startsAt: this.inAWeek() },
    });
    await joinHisGroups(her, friend, this.inAWeek());
    sightings.groups = () => friend.call(activityRoutes.groups);
    sightings.group = () => friend.call(activityRoutes.group, { params });
    sightings.groupRoom = () => friend.call(chatRoutes.room, { params });
    sightings.events = () => friend.call(activityRoutes.events, { params });
  }

  private async jobsAndMarket(): Promise<void> {
    const { her, friend, sightings } = this;
    const need = { kind: 'need', sector: 'private', city: 'tripoli' } as const;
    const hers = await her.call(jobRoutes.create, { body: { ...need, ...this.post('job') } });
    await friend.call(jobRoutes.apply, { params: hers, body: { message: HIS_WORDS } });
    const his = await friend.call(jobRoutes.create, {
      body: { ...need, title: 'محاسب', description: 'دوام كامل' },
    });
    await her.call(jobRoutes.apply, { params: his, body: { message: this.words('application') } });
    sightings.jobs = () => friend.call(jobRoutes.list);
    sightings.job = () => friend.call(jobRoutes.one, { params: hers });
    sightings.applicants = () => friend.call(jobRoutes.applicants, { params: his });
    sightings.applications = () => friend.call(jobRoutes.myApplications);

    const photos = [(await her.upload('listing', await samplePhoto())).id];
    const goods = { city: 'tripoli', category: 'other', condition: 'used', price: 9000 } as const;
    const listing = await her.call(marketRoutes.create, {
      body: { ...goods, ...this.post('listing'), photos },
    });
    this.publicUrls.push(...listing.photos);
    sightings.market = () => friend.call(marketRoutes.list, { query: { city: 'tripoli' } });
    sightings.listing = () => friend.call(marketRoutes.one, { params: listing });
  }

  private async travel(): Promise<void> {
    const { her, friend, sightings } = this;
    const { id: licencePhoto } = await her.upload('licence', await samplePhoto());
    await her.call(driverRoutes.register, {
      body: { plate: HERS.plate, seats: 4, vehicleType: 'car', licencePhoto },
    });
    await her.call(driverRoutes.report, { body: { online: true, ...HOME } });
    const cities = { from: 'tripoli', to: 'benghazi' } as const;
    await her.call(driverRoutes.setOffer, { body: { ...cities, price: dinars(80) } });
    const ride = { kind: 'city', mode: 'public', dropoff: { lat: 32.85, lng: 13.2 } } as const;
    const driven = await friend.call(tripRoutes.request, {
      body: { ...ride, pickup: { lat: 32.88, lng: 13.19 } },
    });
    await her.call(tripRoutes.accept, { params: driven });
    await her.call(tripRoutes.request, { body: { ...ride, pickup: HOME } });
    await her.call(ambulanceRoutes.request, { body: { ...HOME, note: this.words('SOS') } });
    sightings.trip = () => friend.call(tripRoutes.one, { params: driven });
    sightings.seats = () => friend.call(driverRoutes.offers, { query: cities });
  }

  /** Each funds the other: his project is released, and hers is still open when she leaves. */
  private async projects(): Promise<void> {
    const { world, her, friend, sightings } = this;
    const topUp = await her.call(topUpRoutes.request, { body: { amount: dinars(500) } });
    await world.operator.call(topUpRoutes.credit, {
      params: topUp,
      body: { amount: dinars(500), bankRef: 'B-1' },
    });
    const fund = async (owner: Actor, buyer: Actor, text: object): Promise<{ id: string }> => {
      const terms = { sharePrice: dinars(10), totalShares: 1, closesAt: this.inAWeek() };
      const params = await owner.call(projectRoutes.create, {
        body: { title: 'مخبز', description: 'مخبز الحي', ...terms, ...text },
      });
      await world.operator.call(staffProjectRoutes.approve, { params });
      await buyer.call(projectRoutes.subscribe, { params, body: { shares: 1, pin } });
      return params;
    };
    const funded = await fund(friend, her, {});
    for (const operator of [world.operator, world.secondOperator])
      await operator.call(staffProjectRoutes.release, { params: funded });
    const params = await fund(her, friend, this.post('project'));
    sightings.projects = () => friend.call(projectRoutes.list);
    sightings.project = () => friend.call(projectRoutes.one, { params });
    sightings.holdings = () => friend.call(projectRoutes.holdings);
  }

  /** Ends with both of her balances at zero. */
  private async wallet(): Promise<void> {
    const { world, her, friend, sightings } = this;
    const gift = (await her.call(giftRoutes.catalogue)).items[0]?.id ?? '';
    await her.call(giftRoutes.send, {
      body: { giftId: gift, toId: friend.user.id, context: 'profile', pin },
    });
    await her.call(paymentRequestRoutes.create, {
      body: { to: friend.user.phone, amount: 1, note: this.words('request') },
    });
    const params = await send(her, friend, dinars(5), { note: HER_LEDGER_WORDS });
    await her.call(mistakeRoutes.report, {
      params,
      body: { kind: 'wrong_amount', explanation: HER_LEDGER_WORDS },
    });
    await friend.call(mistakeRoutes.object, { params, body: { reason: HIS_WORDS } });
    await her.call(mistakeRoutes.withdraw, { params });

    const { balance: amount } = await her.call(walletRoutes.wallet);
    const cashOut = await her.call(cashOutRoutes.request, {
      body: { amount, method: 'bank', source: 'balance', iban: IBAN, saveIban: true, pin },
    });
    await world.operator.call(cashOutRoutes.approve, { params: cashOut, body: { reason: 'ok' } });
    await world.secondOperator.call(cashOutRoutes.deposit, {
      params: cashOut,
      body: { bankRef: 'B-2' },
    });
    sightings.history = () => friend.call(walletRoutes.history);
    sightings.requests = () => friend.call(paymentRequestRoutes.list);
    sightings.gifts = () => friend.call(giftRoutes.mine, { query: { side: 'received' } });
  }
}
