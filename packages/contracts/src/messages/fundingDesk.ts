import type { Messages } from './phrase';

/** What the bank desk can be refused. Each fault in a statement names its line. */
export const bankDeskRefusals = {
  statement_unreadable: {
    status: 400,
    en: 'This is not a CSV or XLSX file, or it is damaged. Export it from the bank again.',
    ar: 'هذا ليس ملف CSV أو XLSX، أو أنه تالف. صدّره من المصرف مرة أخرى.',
  },
  statement_too_large: {
    status: 413,
    en: 'A statement can be {{megabytes}} MB ({{unpacked}} MB unpacked), with {{rows}} rows and {{columns}} columns. Export fewer days.',
    ar: 'أقصى حجم للكشف {{megabytes}} ميغابايت ({{unpacked}} بعد فك الضغط)، و{{rows}} صف و{{columns}} عمود. صدّر أيامًا أقل.',
  },
  statement_needs_encoding: {
    status: 400,
    en: "This file is not {{encoding}} text. Choose this bank's encoding.",
    ar: 'هذا الملف ليس نصًا بترميز {{encoding}}. اختر ترميز هذا المصرف.',
  },
  statement_needs_columns: {
    status: 400,
    en: 'The headings were not recognised. Choose which column holds the date, and which the amounts.',
    ar: 'لم نتعرف على عناوين الأعمدة. حدّد عمود التاريخ وأعمدة المبالغ.',
  },
  statement_needs_decimal_mark: {
    status: 400,
    en: 'Line {{line}}: "{{value}}" can be read as two amounts. Choose the decimal mark that this bank uses.',
    ar: 'السطر {{line}}: يمكن قراءة «{{value}}» مبلغين مختلفين. اختر الفاصلة العشرية لهذا المصرف.',
  },
  statement_needs_date_order: {
    status: 400,
    en: 'Line {{line}}: "{{value}}" can be read as two dates. Choose whether this bank puts the day or the month first.',
    ar: 'السطر {{line}}: يمكن قراءة «{{value}}» تاريخين مختلفين. اختر أيهما يكتب المصرف أولًا: اليوم أم الشهر.',
  },
  statement_bad_amount: {
    status: 400,
    en: 'Line {{line}}: "{{value}}" is not an amount in dinars, written like the others.',
    ar: 'السطر {{line}}: «{{value}}» ليس مبلغًا بالدينار مكتوبًا كبقية المبالغ.',
  },
  statement_bad_date: {
    status: 400,
    en: 'Line {{line}}: it has an amount, but "{{value}}" is not a date written like the others.',
    ar: 'السطر {{line}}: فيه مبلغ، لكن «{{value}}» ليس تاريخًا مكتوبًا كبقية التواريخ.',
  },
  statement_bad_direction: {
    status: 400,
    en: 'Line {{line}}: "{{value}}" does not say whether this is a debit or a credit.',
    ar: 'السطر {{line}}: «{{value}}» لا يبيّن أهو مدين أم دائن.',
  },
  statement_bad_reference: {
    status: 400,
    en: 'Line {{line}}: a spreadsheet has rounded the reference to "{{value}}". Import the file as the bank sent it.',
    ar: 'السطر {{line}}: قرّب برنامج الجداول المرجع إلى «{{value}}». استورد الملف كما أرسله المصرف.',
  },
  statement_bad_row: {
    status: 400,
    en: 'Line {{line}}: its cells do not fit the headings. Look for a stray separator or quotation mark.',
    ar: 'السطر {{line}}: خلاياه لا توافق العناوين. ابحث عن فاصل أو علامة اقتباس زائدة.',
  },
  statement_balance_breaks: {
    status: 400,
    en: 'Line {{line}}: the running balance should be {{expected, money}}, but is {{found, money}}. A line is missing or was changed.',
    ar: 'السطر {{line}}: يُفترض أن يكون الرصيد {{expected, money}} لكنه {{found, money}}. هناك سطر ناقص أو معدَّل.',
  },
  statement_empty: {
    status: 400,
    en: 'This statement has no line with an amount.',
    ar: 'ليس في هذا الكشف سطر فيه مبلغ.',
  },
  statement_of_other_partner: {
    status: 409,
    en: 'This file was already imported for another partner.',
    ar: 'استُورد هذا الملف من قبل لشريك آخر.',
  },
  bank_ref_in_suspense: {
    status: 409,
    en: 'A statement already holds this reference. Assign its line under Suspense.',
    ar: 'هذا المرجع وارد في كشف حساب. خصّص سطره من صفحة المعلّقات.',
  },
  no_such_record: {
    status: 409,
    en: 'No open record has this reference and fits this line.',
    ar: 'لا يوجد قيد مفتوح بهذا المرجع يوافق هذا السطر.',
  },
  take_back_too_large: {
    status: 409,
    en: 'Only {{remaining, money}} of this credit is left to take back.',
    ar: 'لم يبقَ من هذا الإيداع ما يُسترجع سوى {{remaining, money}}.',
  },
  take_back_spent: {
    status: 409,
    en: 'That much is no longer in the account. Take back what is there, and the rest later.',
    ar: 'لم يعد هذا المبلغ في الحساب. استرجع الموجود الآن، والباقي لاحقًا.',
  },
  revenue_short: {
    status: 409,
    en: 'After bank charges, only {{available, money}} of revenue can be withdrawn.',
    ar: 'المتاح للسحب من الإيرادات بعد عمولات المصارف {{available, money}} فقط.',
  },
  approver_cannot_pay: {
    status: 403,
    en: 'You approved this cash-out, so someone else must pay it.',
    ar: 'أنت من وافق على هذا السحب، فيجب أن يصرفه غيرك.',
  },
  out_with_bank: {
    status: 409,
    en: 'This cash-out is with the bank in a payout file. It can be refunded only if the bank returns it.',
    ar: 'هذا السحب لدى المصرف في ملف حوالات. لا يُعاد مبلغه إلا إذا ردّه المصرف.',
  },
  nothing_to_pay: {
    status: 409,
    en: 'No approved bank cash-out is ready for a payout file.',
    ar: 'لا توجد سحوبات مصرفية معتمدة جاهزة لملف حوالات.',
  },
  partner_has_agents: {
    status: 409,
    en: "End this partner's agents first.",
    ar: 'أنهِ تكليف وكلاء هذا الشريك أولًا.',
  },
} satisfies Messages['refusals'];
