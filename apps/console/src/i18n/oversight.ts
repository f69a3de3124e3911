import type { Strings } from '@lcs/client/translations';

export const oversight = {
  nationalNumber: { en: 'National number', ar: 'الرقم الوطني' },
  birthDate: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
  verification: {
    title: { en: 'Verification', ar: 'التوثيق' },
    photos: { en: 'Photos', ar: 'الصور' },
    document: { en: 'Document', ar: 'المستند' },
    selfie: { en: 'Selfie', ar: 'صورة الوجه' },
    taken: { en: 'Verified on another account', ar: 'موثّق في حساب آخر' },
    approve: {
      en: 'Approve only if the name, the national number and the face all match the document.',
      ar: 'لا توافق إلا إذا طابق المستندُ الاسمَ والرقم الوطني والوجه.',
    },
    reject: {
      en: '{{name}} will read your reason, so say what to fix. The photos will be erased.',
      ar: 'يصل السبب إلى {{name}}، فاذكر ما يجب تصحيحه. ستُحذف الصور.',
    },
  },
  users: {
    title: { en: 'Users', ar: 'المستخدمون' },
    searchHint: {
      en: 'A name, mobile number, wallet number, national number or e-mail',
      ar: 'بالاسم أو رقم الهاتف أو رقم المحفظة أو الرقم الوطني أو البريد',
    },
    none: { en: 'No user matches.', ar: 'لا يوجد مستخدم مطابق.' },
    walletNumber: { en: 'Wallet number', ar: 'رقم المحفظة' },
    email: { en: 'E-mail', ar: 'البريد الإلكتروني' },
    joined: { en: 'Joined', ar: 'تاريخ الانضمام' },
    balance: { en: 'Balance', ar: 'الرصيد' },
    giftBalance: { en: 'Gift balance', ar: 'رصيد الهدايا' },
    spentToday: { en: 'Spent today', ar: 'المصروف اليوم' },
    dailyLimit: { en: 'Daily limit', ar: 'الحد اليومي' },
    history: { en: 'Transactions', ar: 'العمليات' },
    noHistory: { en: 'No transactions yet.', ar: 'لا عمليات بعد.' },
    type: { en: 'Type', ar: 'النوع' },
    counterparty: { en: 'Other party', ar: 'الطرف الآخر' },
    reference: { en: 'Reference', ar: 'المرجع' },
    freeze: { en: 'Freeze wallet', ar: 'تجميد المحفظة' },
    freezeHelp: {
      en: 'No money can leave until staff lift the freeze. {{name}} will read your reason.',
      ar: 'لن يخرج أي مبلغ حتى يرفع الموظفون التجميد. يصل السبب إلى {{name}}.',
    },
    unfreeze: { en: 'Lift staff freeze', ar: 'رفع تجميد الموظفين' },
    move: { en: 'Move to a new number', ar: 'نقل إلى رقم جديد' },
    moveHelp: {
      en: 'Check the person against their ID first. Every session ends and any e-mail is unlinked. The PIN stays.',
      ar: 'طابِق الشخص مع مستند هويته أولًا. تنتهي كل الجلسات ويُفصل البريد الإلكتروني، ويبقى الرمز السري.',
    },
    newPhone: { en: 'New mobile number', ar: 'رقم الهاتف الجديد' },
    staffActions: { en: 'Staff actions on this account', ar: 'إجراءات الموظفين على هذا الحساب' },
  },
  frozen: {
    staff: { en: 'Frozen by staff: {{reason}}', ar: 'جمّدها الموظفون: {{reason}}' },
    owner: { en: 'Frozen by its owner.', ar: 'جمّدها صاحبها.' },
    wrong_pins: {
      en: 'Frozen by wrong PINs, for another {{seconds, wait}}.',
      ar: 'مجمّدة بسبب رموز خاطئة، وتُفتح بعد {{seconds, wait}}.',
    },
    needs_reset: {
      en: 'Frozen by repeated wrong PINs, until its owner resets the PIN.',
      ar: 'مجمّدة بسبب رموز خاطئة متكررة، حتى يعيد صاحبها تعيين الرمز.',
    },
    reset_hold: {
      en: 'The PIN is being reset. The new one works in {{seconds, wait}}.',
      ar: 'يُعاد تعيين الرمز السري، ويعمل الجديد بعد {{seconds, wait}}.',
    },
  },
  audit: {
    title: { en: 'Audit log', ar: 'سجل التدقيق' },
    help: {
      en: 'Every staff action, newest first. Nobody can change or delete an entry.',
      ar: 'كل إجراءات الموظفين، الأحدث أولًا. لا يستطيع أحد تعديل قيد أو حذفه.',
    },
    operator: { en: 'Operator', ar: 'الموظف' },
    action: { en: 'Action', ar: 'الإجراء' },
    target: { en: 'Record', ar: 'السجل المعني' },
    none: { en: 'No action matches.', ar: 'لا إجراءات مطابقة.' },
    clear: { en: 'Clear filters', ar: 'إلغاء التصفية' },
  },
  finance: {
    title: { en: 'Finance', ar: 'المالية' },
    deposits: { en: 'In the bank', ar: 'في المصرف' },
    wallets: { en: "In users' wallets", ar: 'في محافظ المستخدمين' },
    heldCashOuts: { en: 'Held for cash-outs', ar: 'محجوز لطلبات السحب' },
    escrow: { en: 'In project escrow', ar: 'في ضمان المشاريع' },
    revenue: { en: 'Platform revenue', ar: 'إيرادات المنصة' },
    days: {
      en: { one: 'Today', other: '{{count}} days' },
      ar: {
        zero: 'اليوم',
        one: 'اليوم',
        two: 'يومان',
        few: '{{count}} أيام',
        many: '{{count}} يومًا',
        other: '{{count}} يوم',
      },
    },
    amount: { en: 'Daily volume', ar: 'حجم العمليات اليومي' },
    count: { en: 'Transactions a day', ar: 'عدد العمليات اليومي' },
    quiet: { en: 'No money moved in these days.', ar: 'لم تتحرك أي أموال في هذه المدة.' },
    check: { en: 'Ledger check', ar: 'فحص الدفتر' },
    checkHelp: {
      en: 'Recomputes every transaction and balance from the entries. It changes nothing.',
      ar: 'يعيد حساب كل عملية وكل رصيد من القيود، ولا يغيّر شيئًا.',
    },
    runCheck: { en: 'Run the check', ar: 'ابدأ الفحص' },
    balanced: {
      en: 'The ledger is balanced. Checked: {{time, when}}',
      ar: 'الدفتر متوازن. وقت الفحص: {{time, when}}',
    },
    unbalanced: {
      en: 'The ledger does not balance. Transactions at fault: {{unbalancedTransactions}}. Accounts at fault: {{mismatchedAccounts}}. Stop paying cash-outs and call the engineers.',
      ar: 'الدفتر غير متوازن. العمليات المختلّة: {{unbalancedTransactions}}. الحسابات المختلّة: {{mismatchedAccounts}}. أوقف صرف السحوبات واتصل بالفريق التقني.',
    },
  },
} satisfies Strings;
