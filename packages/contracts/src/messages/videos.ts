import type { Messages } from './phrase';

export const videosMessages = {
  refusals: {
    comments_off: {
      status: 403,
      en: 'Comments are turned off for this video.',
      ar: 'التعليقات متوقفة على هذا الفيديو.',
    },
    introduction_in_review: {
      status: 409,
      en: 'This is hidden until it has been reviewed. You can change it after that.',
      ar: 'هذا مخفي إلى حين مراجعته، ويمكنك تغييره بعد ذلك.',
    },
    following_full: {
      status: 409,
      en: 'You follow as many people as you can. Unfollow someone first.',
      ar: 'بلغت الحد الأقصى للمتابعة. ألغِ متابعة أحدهم أولًا.',
    },
  },
  causes: {},
  notices: {
    video_live: { en: 'Your video is live.', ar: 'نُشر الفيديو الخاص بك.' },
    video_failed: {
      en: 'We could not publish your video. Tap to see why.',
      ar: 'تعذّر نشر الفيديو الخاص بك. اضغط لمعرفة السبب.',
    },
    video_commented: {
      en: '{{name}} commented on your video.',
      ar: 'تعليق جديد من {{name}} على الفيديو الخاص بك.',
    },
    follower_new: { en: '{{name}} now follows you.', ar: 'متابعة جديدة من {{name}}.' },
    followers_new: {
      en: 'New followers: {{count}}. The latest is {{name}}.',
      ar: 'متابعون جدد: {{count}}، آخرهم {{name}}.',
    },
    comment_answered: {
      en: '{{name}} replied to your comment.',
      ar: 'ردّ جديد من {{name}} على تعليقك.',
    },
  },
} satisfies Messages;
