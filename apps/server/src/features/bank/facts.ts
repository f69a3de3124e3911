import type { Fact } from '@lcs/contracts/api/staff';
import type { Person } from '@lcs/contracts/fields';
import type { Phrase } from '@lcs/contracts/messages/phrase';

const LABELS = {
  accountName: { en: 'Account name', ar: 'اسم صاحب الحساب المصرفي' },
  agent: { en: 'Agent', ar: 'الوكيل' },
  amount: { en: 'Amount', ar: 'المبلغ' },
  asked: { en: 'Amount asked for', ar: 'المبلغ المطلوب' },
  bankRef: { en: 'Bank reference', ar: 'مرجع المصرف' },
  cashOuts: { en: 'Cash-outs', ar: 'عدد السحوبات' },
  credited: { en: 'Amount credited', ar: 'المبلغ المضاف' },
  credits: { en: 'New credits', ar: 'الدائن الجديد' },
  customer: { en: 'Customer', ar: 'صاحب الحساب' },
  customersPart: { en: "Customers' earlier deposits", ar: 'إيداعات الزبائن السابقة' },
  days: { en: 'Days', ar: 'الأيام' },
  debits: { en: 'New debits', ar: 'المدين الجديد' },
  description: { en: "The bank's description", ar: 'بيان المصرف' },
  dropped: { en: 'Dropped as already posted', ar: 'يُستبعد لأنه مرحَّل من قبل' },
  file: { en: 'File', ar: 'الملف' },
  iban: { en: 'IBAN', ar: 'الآيبان' },
  matched: { en: 'Matched lines', ar: 'سطور مطابَقة' },
  opening: { en: 'Opening balance', ar: 'الرصيد الافتتاحي' },
  ownMoney: { en: "To the service's own money", ar: 'إلى أموال الخدمة' },
  partner: { en: 'Partner', ar: 'الشريك' },
  reason: { en: 'Reason', ar: 'السبب' },
  reference: { en: 'Reference', ar: 'الرقم المرجعي' },
  repeated: { en: 'Lines already posted', ar: 'سطور مرحَّلة من قبل' },
  unmatched: { en: 'Lines for suspense', ar: 'سطور معلّقة' },
} satisfies Record<string, Phrase>;

type Label = keyof typeof LABELS;

/** The lines that staff read before approving, and in a user's timeline. */
export const fact = {
  amount: (label: Label, amount: number): Fact => ({ label: LABELS[label], amount }),
  text: (label: Label, text: string | number): Fact => ({
    label: LABELS[label],
    text: String(text),
  }),
  person: (label: Label, { id, name }: Person): Fact => ({
    label: LABELS[label],
    person: { id, name },
  }),
  partner: ({ name }: { name: Phrase }): Fact => ({ label: LABELS.partner, phrase: name }),
};
