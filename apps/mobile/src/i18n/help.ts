import type { Strings } from '@lcs/client/translations';

export const help = {
  title: { en: 'Help', ar: 'المساعدة' },
  need: { en: 'Need help?', ar: 'تحتاج إلى مساعدة؟' },
  support: { en: 'Talk to support', ar: 'تحدّث إلى الدعم' },
  call: { en: 'Call {{number}}', ar: 'اتصل على {{number}}' },
  topics: {
    scam: {
      question: {
        en: 'Someone is asking for my PIN or a code',
        ar: 'شخص يطلب رمزي السري أو رمز التحقق',
      },
      answer: {
        en: 'It is a scam, whoever they say they are. End the call. If you gave anything away, freeze your wallet in PIN and security, change your PIN and end the other sessions. Never trust a text or a picture that says you were paid: look at your own wallet.',
        ar: 'هذا احتيال مهما ادّعى صاحبه، فأنهِ المكالمة. إن أعطيته شيئًا فجمّد محفظتك من «الرمز السري والأمان»، وغيّر رمزك، وأنهِ الجلسات الأخرى. لا تثق برسالة أو صورة تقول إن مبلغًا وصلك، وانظر في محفظتك بنفسك.',
      },
    },
    lostPhone: {
      question: { en: 'I lost my phone', ar: 'فقدت هاتفي' },
      answer: {
        en: 'Nobody can pay without your PIN or fingerprint. Ask your carrier to stop the SIM and give you a new one, sign in on another phone, and end the lost phone’s session in Signed-in devices. Until then, support can freeze your wallet and sign every device out.',
        ar: 'لا يستطيع أحد الدفع دون رمزك السري أو بصمتك. اطلب من شركة الاتصالات إيقاف الشريحة وإصدار بديلة، ثم ادخل من هاتف آخر وأنهِ جلسة الهاتف المفقود من «الأجهزة والجلسات». وحتى ذلك الحين يستطيع الدعم تجميد محفظتك وإنهاء كل الجلسات.',
      },
    },
    lostSim: {
      question: { en: 'I no longer have my number', ar: 'لم يعد رقمي معي' },
      answer: {
        en: 'From a phone that is still signed in, or by your linked e-mail, change the number in PIN and security. Otherwise call support with your ID at hand: they can move a verified account to a new number.',
        ar: 'غيّر الرقم من «الرمز السري والأمان» على هاتف ما زال حسابك مفتوحًا عليه، أو بعد الدخول ببريدك المربوط. وإلا فاتصل بالدعم ومعك هويتك، فهم ينقلون الحساب الموثّق إلى رقم جديد.',
      },
    },
    pin: {
      question: { en: 'I forgot my PIN', ar: 'نسيت رمزي السري' },
      answer: {
        en: 'Tap “Forgot your PIN?” and enter the code that we send, with your national number if you are verified. The new PIN works after 24 hours, and every other device is then signed out. The wait gives you time to stop a reset that you did not ask for.',
        ar: 'اضغط «نسيت رمزك السري؟» وأدخل رمز التحقق الذي نرسله، ومعه رقمك الوطني إن كان حسابك موثّقًا. يعمل الرمز الجديد بعد 24 ساعة، وتنتهي حينها جلسات الأجهزة الأخرى. هذه المهلة تتيح لك إيقاف أي طلب لم يصدر منك.',
      },
    },
    stranger: {
      question: {
        en: 'A sign-in or a PIN reset was not me',
        ar: 'دخول أو إعادة تعيين لم تصدر مني',
      },
      answer: {
        en: 'Someone may have your SIM. Without your PIN they see nothing. In PIN and security, cancel the reset with your PIN, end their session and change your number. If you do not remember the PIN, freeze the wallet and call support the same day.',
        ar: 'قد تكون شريحتك مع غيرك، لكنه لا يرى شيئًا دون رمزك السري. من «الرمز السري والأمان» ألغِ إعادة التعيين برمزك، وأنهِ جلسته، وغيّر رقمك. إن لم تتذكر الرمز فجمّد المحفظة واتصل بالدعم في اليوم نفسه.',
      },
    },
    frozen: {
      question: { en: 'My wallet is frozen', ar: 'محفظتي مجمّدة' },
      answer: {
        en: 'Your money is safe, and more can still come in. A freeze after wrong PINs ends in 30 minutes. You lift your own with your PIN and a code. Only support lifts one made by staff, or one made while a new PIN was waiting.',
        ar: 'أموالك محفوظة، وما زال بإمكانك الاستلام. ينتهي التجميد بسبب الرموز الخاطئة بعد 30 دقيقة، وترفع تجميدك أنت برمزك السري ورمز تحقق. أما تجميد الموظفين، والتجميد أثناء انتظار رمز جديد، فلا يرفعهما إلا الدعم.',
      },
    },
    receipt: {
      question: {
        en: 'I paid the wrong person, or was cheated',
        ar: 'حوّلت إلى شخص خطأ أو تعرّضت لاحتيال',
      },
      answer: {
        en: 'Open the transfer’s receipt and report it at once. Within 2 hours, what is left of it can be held in the other wallet while staff look into it. Give support the reference on the receipt.',
        ar: 'افتح إيصال التحويل وأبلغ عنه فورًا. خلال ساعتين يمكن حجز ما بقي منه في محفظة المستلم ريثما يراجعه الموظفون. اذكر للدعم المرجع المكتوب في الإيصال.',
      },
    },
    doubt: {
      question: { en: 'The network dropped while I was paying', ar: 'انقطعت الشبكة أثناء الدفع' },
      answer: {
        en: 'Do not pay again. When the network returns, the app finds out what happened: it shows the receipt, or tells you that nothing was taken.',
        ar: 'لا تدفع مرة أخرى. حين تعود الشبكة يتحقق التطبيق مما حدث، فيعرض لك الإيصال أو يخبرك أنه لم يُخصم شيء.',
      },
    },
    code: {
      question: { en: 'The code does not arrive', ar: 'لا يصلني رمز التحقق' },
      answer: {
        en: 'Check the number and your signal, and give it a minute. A code works for 10 minutes, and you can ask for 5 in a quarter of an hour. If you have linked an e-mail, sign in with that instead.',
        ar: 'تأكد من الرقم ومن التغطية وانتظر دقيقة. يعمل الرمز 10 دقائق، ويمكنك طلب 5 رموز في ربع ساعة. إن كنت ربطت بريدًا إلكترونيًا فادخل به.',
      },
    },
  },
  accepting: { en: 'By saving, you accept:', ar: 'بالحفظ توافق على:' },
  updated: { en: 'Last changed on {{date}}', ar: 'آخر تعديل: {{date}}' },
  privacy: { en: 'Privacy policy', ar: 'سياسة الخصوصية' },
  rights: { en: 'Your choices', ar: 'حقوقك' },
  rightsText: {
    en: 'In Settings you can download a copy of your data, or delete your account.',
    ar: 'يمكنك من الإعدادات تنزيل نسخة من بياناتك أو حذف حسابك.',
  },
  terms: {
    title: { en: 'Terms of use', ar: 'شروط الاستخدام' },
    clauses: {
      account: {
        title: { en: 'Your account', ar: 'حسابك' },
        text: {
          en: 'The service is for people in Libya aged 13 or over. Use your own name and number. Keep your PIN and codes to yourself, and freeze your wallet or tell us at once if someone else may have them.',
          ar: 'الخدمة لمن هم في ليبيا وبلغوا 13 عامًا. استخدم اسمك ورقمك أنت. احتفظ برمزك السري ورموز التحقق لنفسك، وجمّد محفظتك أو أخبرنا فورًا إن شككت أنها وصلت إلى غيرك.',
        },
      },
      money: {
        title: { en: 'Your money', ar: 'أموالك' },
        text: {
          en: 'A payment that you confirm is final, within your daily limit. If a transfer to you is reported as a mistake or a scam, we may hold it, and return it after you have had the chance to answer. We may freeze a wallet that we suspect of fraud. Shares in a project can lose their value.',
          ar: 'الدفع الذي تؤكده نهائي، في نطاق حدّك اليومي. إن أُبلغ عن تحويل وصلك بأنه خطأ أو احتيال فقد نحجزه، ونعيده بعد أن تتاح لك فرصة الرد. وقد نجمّد محفظة نشتبه في استخدامها للاحتيال. قد تخسر أسهم المشاريع قيمتها.',
        },
      },
      content: {
        title: { en: 'What you post', ar: 'ما تنشره' },
        text: {
          en: 'It stays yours, and you let us show it in the service. Post only what you have the right to. We have no tolerance for scams, abuse, hatred, sexual content, violence or anything unlawful. You can report content and block people.',
          ar: 'يبقى ملكًا لك، وتأذن لنا بعرضه في الخدمة. لا تنشر إلا ما تملك حق نشره. لا نتسامح مع الاحتيال أو الإساءة أو الكراهية أو المحتوى الجنسي أو العنف أو ما يخالف القانون. يمكنك الإبلاغ عن المحتوى وحظر الأشخاص.',
        },
      },
      decisions: {
        title: { en: 'If the rules are broken', ar: 'عند مخالفة الشروط' },
        text: {
          en: 'We may remove content, and pause or end your posting. We tell you why, and you can appeal once. That never takes away your money.',
          ar: 'قد نزيل المحتوى ونوقف النشر مؤقتًا أو نهائيًا. نخبرك بالسبب، ولك أن تعترض مرة واحدة. ولا يمسّ ذلك أموالك.',
        },
      },
      others: {
        title: { en: 'Deals, rides and emergencies', ar: 'الصفقات والرحلات والطوارئ' },
        text: {
          en: 'Sales, jobs and rides are agreed between users, so check before you commit. An ambulance request needs a network. In an emergency, call the emergency numbers as well.',
          ar: 'البيع والعمل والرحلات اتفاقات بين المستخدمين، فتحقّق قبل أن تلتزم. يحتاج طلب الإسعاف إلى شبكة، فاتصل بأرقام الطوارئ أيضًا.',
        },
      },
    },
  },
} satisfies Strings;
