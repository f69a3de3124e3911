import type { Fact } from '@lcs/contracts/api/staff';
import { partnerRoutes, type Partner } from '@lcs/contracts/api/topups';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import { isEqual } from 'es-toolkit';
import type { ApprovalKind } from '../../../core/identity/public';
import { staffRefresh } from '../../../platform/realtime/frames';

export type Details = Omit<Partner, 'id' | 'hasAgent'>;

const LABELS: Record<keyof Details, Phrase> = {
  name: { en: 'Name', ar: 'الاسم' },
  iban: { en: 'IBAN', ar: 'الآيبان' },
  accountName: { en: 'Account name', ar: 'اسم صاحب الحساب المصرفي' },
  directions: { en: 'Directions', ar: 'العنوان' },
  hours: { en: 'Hours', ar: 'ساعات العمل' },
  phone: { en: 'Phone', ar: 'الهاتف' },
  kind: { en: 'Kind', ar: 'النوع' },
  city: { en: 'City', ar: 'المدينة' },
};

export const partnersChanged = staffRefresh(partnerRoutes.all);

/** Any of a partner's words could name another account, so all of them wait, and a new partner too. */
export const partnerApproval: ApprovalKind<Details> = {
  name: 'partner.details',
  title: {
    en: 'Change where users are told to pay',
    ar: 'تغيير بيانات الإيداع المعروضة للمستخدمين',
  },
  desk: 'finance',
  carryOut: ({ db, bus }, { targetId, details, record }) =>
    db.transaction().execute(async (trx) => {
      await record(trx);
      await trx
        .updateTable('partners')
        .set({ ...details, isApproved: true })
        .where('id', '=', targetId)
        .execute();
      await bus.send(trx, [partnersChanged]);
    }),
  onRejected: ({ bus }, trx) => bus.send(trx, [partnersChanged]),
};

/** Both languages, since the approver's console would show a phrase in only one. */
function textOf(value: Details[keyof Details] = null): string {
  if (value === null) return '—';
  return typeof value === 'string' ? value : `${value.ar} · ${value.en}`;
}

/** What differs from what users see now, with what it replaces. */
export function changesOf(wanted: Details, shown?: Details): Fact[] {
  return (Object.keys(LABELS) as (keyof Details)[]).flatMap((field) => {
    const label = LABELS[field];
    if (isEqual(wanted[field], shown?.[field] ?? null)) return [];
    const before = { en: `${label.en} until now`, ar: `${label.ar} قبل التغيير` };
    return [
      ...(shown ? [{ label: before, text: textOf(shown[field]) }] : []),
      { label, text: textOf(wanted[field]) },
    ];
  });
}
