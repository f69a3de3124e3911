import type { Strings } from '@lcs/client/translations';

export const oversight = {
  nationalNumber: { en: 'National number', ar: 'الرقم الوطني' },
  birthDate: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
  verification: {
    title: { en: 'Verification', ar: 'التوثيق' },
    pending: { en: 'Verification pending', ar: 'التوثيق قيد المراجعة' },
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
    title: { en: 'Users and search', ar: 'المستخدمون والبحث' },
    searchHint: {
      en: 'A name, mobile number, wallet number, national number, e-mail, or any reference that a customer quotes',
      ar: 'بالاسم أو رقم الهاتف أو رقم المحفظة أو الرقم الوطني أو البريد، أو بأي رقم مرجعي يذكره الزبون',
    },
    none: {
      en: 'No user or record matches. A number or a reference must be typed whole.',
      ar: 'لا مستخدم ولا سجل مطابق. اكتب الرقم أو المرجع كاملًا.',
    },
    newest: { en: 'Newest accounts', ar: 'أحدث الحسابات' },
    open: { en: 'Open', ar: 'فتح' },
    timeline: { en: 'Timeline', ar: 'تسلسل الأحداث' },
    backToSearch: { en: 'Back to the search', ar: 'رجوع إلى البحث' },
    walletNumber: { en: 'Wallet number', ar: 'رقم المحفظة' },
    email: { en: 'E-mail', ar: 'البريد الإلكتروني' },
    joined: { en: 'Joined', ar: 'تاريخ الانضمام' },
    balance: { en: 'Balance', ar: 'الرصيد' },
    giftBalance: { en: 'Gift balance', ar: 'رصيد الهدايا' },
    spentToday: { en: 'Spent today', ar: 'المصروف اليوم' },
    dailyLimit: { en: 'Daily limit', ar: 'الحد اليومي' },
    history: { en: 'Transactions', ar: 'العمليات' },
    noHistory: { en: 'No transactions to show.', ar: 'لا عمليات لعرضها.' },
    type: { en: 'Type', ar: 'النوع' },
    counterparty: { en: 'Other party', ar: 'الطرف الآخر' },
    reference: { en: 'Reference', ar: 'المرجع' },
    freeze: { en: 'Freeze wallet', ar: 'تجميد المحفظة' },
    freezeHelp: {
      en: 'No money can leave until staff lift the freeze. {{name}} will read your reason.',
      ar: 'لن يخرج أي مبلغ حتى يرفع الموظفون التجميد. يصل السبب إلى {{name}}.',
    },
    unfreeze: { en: 'Lift staff freeze', ar: 'رفع تجميد الموظفين' },
    unfreezeHelp: {
      en: '{{name}} can use the wallet again, unless it is also frozen by its owner or by wrong PINs. Your reason goes in the audit log.',
      ar: 'تعود محفظة {{name}} إلى العمل، إلا إذا جمّدها صاحبها أو جُمّدت برموز خاطئة. يُحفظ السبب في سجل التدقيق.',
    },
    move: { en: 'Move to a new number', ar: 'نقل إلى رقم جديد' },
    moveHelp: {
      en: 'Check the person against their ID first. Every session ends and any e-mail is unlinked. The PIN stays.',
      ar: 'طابِق الشخص مع مستند هويته أولًا. تنتهي كل الجلسات ويُفصل البريد الإلكتروني، ويبقى الرمز السري.',
    },
    newPhone: { en: 'New mobile number', ar: 'رقم الهاتف الجديد' },
    staffActions: { en: 'This account in the audit log', ar: 'هذا الحساب في سجل التدقيق' },
  },
  frozen: {
    staff: { en: 'Frozen by staff: {{reason}}', ar: 'جمّدها الموظفون: {{reason}}' },
    disputed: {
      en: 'Frozen from an older device while a new PIN was waiting. Find out who the owner is before lifting it.',
      ar: 'جُمّدت من جهاز أقدم أثناء انتظار رمز سري جديد. تحقّق من صاحب الحساب قبل رفع التجميد.',
    },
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
  timeline: {
    none: { en: 'Nothing of this kind has happened.', ar: 'لا أحداث من هذا النوع.' },
    sections: {
      money: { en: 'Money', ar: 'الأموال' },
      sessions: { en: 'Sessions', ar: 'الجلسات' },
      security: { en: 'PIN and safety', ar: 'الرمز والأمان' },
      disputes: { en: 'Disputes', ar: 'النزاعات' },
      moderation: { en: 'Strikes', ar: 'المخالفات' },
      driving: { en: 'Trips', ar: 'الرحلات' },
      alerts: { en: 'Alerts', ar: 'التنبيهات' },
      staff: { en: 'Staff actions', ar: 'إجراءات الموظفين' },
    },
  },
  notes: {
    title: { en: 'Private notes', ar: 'ملاحظات داخلية' },
    help: {
      en: 'Only support and finance staff read these.',
      ar: 'لا يقرؤها إلا موظفو خدمة المستخدمين والمالية.',
    },
    add: { en: 'Add a note', ar: 'إضافة ملاحظة' },
    text: { en: 'Note', ar: 'الملاحظة' },
  },
  alerts: {
    title: { en: 'Fraud alerts', ar: 'تنبيهات الاحتيال' },
    help: {
      en: "An alert is a reason to look, not proof. It stops no payment, but flags the user's cash-outs until it is cleared.",
      ar: 'التنبيه داعٍ للتحقق وليس دليلًا. لا يوقف أي دفع، لكنه يضع تحذيرًا على طلبات سحب المستخدم حتى تنتفي الشبهة.',
    },
    none: { en: 'No alerts in these days.', ar: 'لا تنبيهات في هذه المدة.' },
    finding: { en: 'What was noticed', ar: 'ما لوحظ' },
    signs: { en: 'Other signs', ar: 'مؤشرات أخرى' },
    findings: {
      new_senders: {
        en: 'New accounts: {{number}}. They sent {{amount, money}} in a day.',
        ar: 'الحسابات الجديدة: {{number}}. أرسلت {{amount, money}} في يوم.',
      },
      passed_through: {
        en: '{{amount, money}} left soon after it arrived. Payments: {{number}}.',
        ar: 'خرج {{amount, money}} بُعيد وصوله. عدد العمليات: {{number}}.',
      },
      near_limit: {
        en: 'Payments: {{number}}. Together {{amount, money}} in a week.',
        ar: 'عدد العمليات: {{number}}. مجموعها {{amount, money}} في أسبوع.',
      },
      float_to_new: {
        en: 'New accounts: {{number}}. They got {{amount, money}} in a day.',
        ar: 'الحسابات الجديدة: {{number}}. استلمت {{amount, money}} في يوم.',
      },
      float_split: {
        en: 'Deposits: {{number}}. Together {{amount, money}} in a day.',
        ar: 'عدد الإيداعات: {{number}}. مجموعها {{amount, money}} في يوم.',
      },
    },
    steps: {
      cleared: { en: 'Clear', ar: 'لا شبهة' },
      confirmed: { en: 'Mark as fraud', ar: 'تأكيد الاحتيال' },
      open: { en: 'Reopen', ar: 'إعادة فتح' },
    },
    effects: {
      cleared: {
        en: "This alert stops flagging the user's cash-outs. Later payments can raise a new one.",
        ar: 'يُرفع أثر هذا التنبيه عن طلبات السحب، وقد تثير العمليات اللاحقة تنبيهًا جديدًا.',
      },
      confirmed: {
        en: "The user's cash-outs stay flagged. This freezes nothing: support does that from the user's file.",
        ar: 'يبقى التحذير على طلبات السحب. هذا لا يجمّد المحفظة، فالتجميد تجريه خدمة المستخدمين من ملف المستخدم.',
      },
      open: {
        en: 'The alert goes back to the queue, to be decided again.',
        ar: 'يعود التنبيه إلى القائمة ليُبتّ فيه من جديد.',
      },
    },
  },
  audit: {
    title: { en: 'Audit log', ar: 'سجل التدقيق' },
    help: {
      en: 'What staff did and what they looked at, newest first. Nobody can change or delete an entry.',
      ar: 'ما فعله الموظفون وما اطّلعوا عليه، الأحدث أولًا. لا يستطيع أحد تعديل قيد أو حذفه.',
    },
    operator: { en: 'Operator', ar: 'الموظف' },
    action: { en: 'Action', ar: 'الإجراء' },
    target: { en: 'Concerns', ar: 'يخص' },
    changes: { en: 'Changes', ar: 'التغييرات' },
    reads: { en: 'Searches and reads', ar: 'البحث والاطّلاع' },
    others: { en: 'Others: {{number}}', ar: 'آخرون: {{number}}' },
    sameRecord: { en: 'Its history', ar: 'سجلّه' },
    none: { en: 'No action matches.', ar: 'لا إجراءات مطابقة.' },
    clear: { en: 'Clear filters', ar: 'إلغاء التصفية' },
  },
  pause: {
    title: { en: 'Pause all payments', ar: 'إيقاف كل المدفوعات' },
    help: {
      en: 'For an emergency. No user can transfer, send a gift, buy shares or ask for a cash-out until you resume.',
      ar: 'للطوارئ فقط. لن يستطيع أي مستخدم التحويل أو الإهداء أو شراء الأسهم أو طلب السحب حتى تستأنفها.',
    },
    pause: { en: 'Pause payments', ar: 'إيقاف المدفوعات' },
    reword: { en: 'Change the message', ar: 'تعديل الرسالة' },
    inArabic: { en: 'What users read, in Arabic', ar: 'ما يقرؤه المستخدمون بالعربية' },
    inEnglish: { en: 'What users read, in English', ar: 'ما يقرؤه المستخدمون بالإنجليزية' },
    warning: { en: 'All payments are paused: {{message}}', ar: 'كل المدفوعات موقوفة: {{message}}' },
    resume: { en: 'Resume payments', ar: 'استئناف المدفوعات' },
    resumeHelp: { en: 'Every user can pay again, at once.', ar: 'يعود الدفع لكل المستخدمين فورًا.' },
  },
  finance: {
    title: { en: 'Finance', ar: 'المالية' },
    deposits: { en: 'In the bank', ar: 'في المصرف' },
    wallets: { en: "In users' wallets", ar: 'في محافظ المستخدمين' },
    heldCashOuts: { en: 'Held for cash-outs', ar: 'محجوز لطلبات السحب' },
    escrow: { en: 'In project escrow', ar: 'في ضمان المشاريع' },
    floatsAndSuspense: { en: "Agents' float and suspense", ar: 'عُهَد الوكلاء والمعلّقات' },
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
