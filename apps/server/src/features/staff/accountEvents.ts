import type { Phrase } from '@lcs/contracts/messages/phrase';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { RiskSign, TimelineSource } from '../../core/oversight/public';
import { paginate } from '../../platform/database/queries';

const SIGNED_IN = 'signed_in';
/** After any of these, someone other than the owner may hold the wallet. */
const TAKEOVER_SIGNS = [
  'pin_reset_finished',
  'pin_reset_started',
  'first_pin_waiting',
  'phone_changed',
];

/** By the kind of notice that the user was sent. */
const TITLES: Record<string, Phrase> = {
  pin_changed: { en: 'Changed the PIN', ar: 'تغيير الرمز السري' },
  first_pin_waiting: {
    en: 'Set a first PIN, which waits',
    ar: 'تعيين أول رمز سري، مع مهلة انتظار',
  },
  pin_reset_started: { en: 'Asked to reset the PIN', ar: 'طلب إعادة تعيين الرمز السري' },
  pin_reset_cancelled: { en: 'The PIN reset was cancelled', ar: 'إلغاء إعادة تعيين الرمز' },
  pin_reset_finished: { en: 'The new PIN began to work', ar: 'بدء العمل بالرمز الجديد' },
  pin_needs_reset: { en: 'The PIN was locked until a reset', ar: 'إقفال الرمز حتى إعادة تعيينه' },
  unlock_blocked: { en: 'Wrong PINs on a new device', ar: 'رموز خاطئة من جهاز جديد' },
  wallet_frozen: { en: 'Frozen by wrong PINs', ar: 'تجميد بسبب رموز خاطئة' },
  wallet_frozen_by_owner: { en: 'Frozen by its owner', ar: 'تجميد بطلب صاحب المحفظة' },
  wallet_unfrozen: { en: 'The owner lifted their freeze', ar: 'رفع صاحب المحفظة التجميد' },
  wallet_disputed: { en: 'Frozen during a PIN reset', ar: 'تجميد أثناء إعادة تعيين الرمز' },
  phone_changed: { en: 'The mobile number changed', ar: 'تغيير رقم الهاتف' },
  email_linked: { en: 'Linked an e-mail address', ar: 'ربط بريد إلكتروني' },
  email_removed: { en: 'The e-mail address was removed', ar: 'إزالة البريد الإلكتروني' },
};

const sessions: TimelineSource = {
  section: 'sessions',
  async read(db, userId, page) {
    const signIns = db
      .selectFrom('accountEvents')
      .select(['id', 'deviceName', 'createdAt'])
      .select(
        sql<Date | null>`(select last_seen_at from sessions where id = account_events.id)`.as(
          'seenAt',
        ),
      )
      .where((eb) => eb.and({ userId, kind: SIGNED_IN }));
    return (await paginate(signIns, page)).items.map(({ deviceName, seenAt, ...row }) => ({
      ...row,
      title: { en: 'Signed in', ar: 'تسجيل دخول' },
      status: seenAt ? 'active' : 'closed',
      facts: [
        { label: { en: 'Device', ar: 'الجهاز' }, text: deviceName ?? '' },
        { label: { en: 'Last used', ar: 'آخر استخدام' }, at: seenAt?.toISOString() },
      ],
    }));
  },
};

const security: TimelineSource = {
  section: 'security',
  async read(db, userId, page) {
    const events = db
      .selectFrom('accountEvents')
      .select(['id', 'kind', 'createdAt'])
      .where('userId', '=', userId)
      .where('kind', '!=', SIGNED_IN);
    return (await paginate(events, page)).items.map(({ kind, ...row }) => ({
      ...row,
      title: TITLES[kind] ?? { en: kind, ar: kind },
      facts: [],
    }));
  },
};

const recentReset: RiskSign = {
  flag: 'recent_reset',
  async among(db, userIds, since) {
    const rows = await db
      .selectFrom('accountEvents')
      .select('userId')
      .where('userId', 'in', userIds)
      .where('kind', 'in', TAKEOVER_SIGNS)
      .where('createdAt', '>=', since)
      .execute();
    return rows.map(({ userId }) => userId);
  },
};

/** Sign-ins and what happened to the PIN, for a user's file and for judging a cash-out. */
export function addAccountEvents({ timelines, riskSigns, personalData }: Context): void {
  timelines.push(sessions, security);
  riskSigns.push(recentReset);
  personalData.push({
    section: 'account-events',
    tables: { accountEvents: 'erased' },
    isNeededToCashOut: true,
    export: (db, userId) =>
      db
        .selectFrom('accountEvents')
        .select(['kind', 'deviceName', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('id'),
    async erase(trx, userId) {
      await trx.deleteFrom('accountEvents').where('userId', '=', userId).execute();
    },
  });
}
