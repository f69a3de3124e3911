import type { TimelineSource } from '../../core/oversight/public';
import { personIn } from '../../core/identity/public';
import { paginate } from '../../platform/database/queries';

/** A driver has no id of their own, so the licence's upload stands for the registration. */
const registration: TimelineSource = {
  section: 'driving',
  async read(db, userId, page) {
    const driver = db
      .selectFrom('drivers')
      .innerJoin('media', 'media.id', 'drivers.licenceId')
      .select(['media.id', 'media.createdAt', 'drivers.plate', 'drivers.active'])
      .where('drivers.userId', '=', userId);
    return (await paginate(driver, page, 'media.id')).items.map(({ plate, active, ...row }) => ({
      ...row,
      title: { en: 'Registered as a driver', ar: 'التسجيل سائقًا' },
      status: active ? 'active' : 'inactive',
      facts: [{ label: { en: 'Plate', ar: 'اللوحة' }, text: plate }],
    }));
  },
};

const SIDES = [
  {
    own: 'driverId',
    other: 'riderId',
    title: { en: 'Drove a trip', ar: 'رحلة قادها' },
    label: { en: 'Rider', ar: 'الراكب' },
  },
  {
    own: 'riderId',
    other: 'driverId',
    title: { en: 'Asked for a ride', ar: 'طلب رحلة' },
    label: { en: 'Driver', ar: 'السائق' },
  },
] as const;

/** For a user's file. It says with whom and when, and never where. */
export const DRIVING_TIMELINES: TimelineSource[] = [
  registration,
  ...SIDES.map(({ own, other, title, label }): TimelineSource => ({
    section: 'driving',
    async read(db, userId, page) {
      const trips = db
        .selectFrom('trips')
        .select(['id', 'status', 'createdAt', 'fareEstimate', personIn(other).as('person')])
        .where(own, '=', userId);
      return (await paginate(trips, page)).items.map(({ person, fareEstimate, ...row }) => ({
        ...row,
        title,
        facts: [
          { label, person: person ?? undefined },
          { label: { en: 'Fare', ar: 'الأجرة' }, amount: fareEstimate },
        ],
      }));
    },
  })),
];
