import type { Strings } from '@lcs/client/translations';

export const market = {
  search: { en: 'Search the market', ar: 'ابحث في السوق' },
  sell: { en: 'New listing', ar: 'إعلان بيع جديد' },
  listing: { en: 'Listing', ar: 'الإعلان' },
  mine: { en: 'My listings', ar: 'إعلاناتي' },
  none: { en: 'Nothing for sale in {{city}} yet', ar: 'لا معروضات في {{city}} بعد' },
  noneHelp: {
    en: 'List the first item, or browse another city.',
    ar: 'اعرض أول سلعة، أو تصفّح مدينة أخرى.',
  },
  noneMine: { en: 'You have not listed anything', ar: 'لم تعرض شيئًا للبيع بعد' },
  noneMineHelp: {
    en: 'Take a photo, name a price, and people in your city will see it.',
    ar: 'صوّر سلعتك وحدّد سعرها ليراها أهل مدينتك.',
  },
  filters: {
    new: { en: 'New', ar: 'جديد' },
    used: { en: 'Used', ar: 'مستعمل' },
    discounts: { en: 'Discounts', ar: 'تخفيضات' },
  },
  category: { en: 'Category', ar: 'الفئة' },
  categories: {
    electronics: { en: 'Electronics', ar: 'إلكترونيات' },
    vehicles: { en: 'Vehicles and parts', ar: 'مركبات وقطع غيار' },
    furniture: { en: 'Furniture', ar: 'أثاث' },
    appliances: { en: 'Home and appliances', ar: 'أدوات وأجهزة منزلية' },
    clothing: { en: 'Clothing', ar: 'ملابس' },
    food: { en: 'Food', ar: 'مواد غذائية' },
    books: { en: 'Books', ar: 'كتب' },
    other: { en: 'Other', ar: 'أخرى' },
  },
  condition: { en: 'Condition', ar: 'حالة السلعة' },
  photos: { en: 'Photos', ar: 'الصور' },
  photosHint: {
    en: 'Up to {{limit}}. The first is the cover.',
    ar: 'حتى {{limit}} صور، والأولى هي الغلاف.',
  },
  photoOf: { en: 'Photo {{place}} of {{total}}', ar: 'الصورة {{place}} من {{total}}' },
  titleExample: { en: 'e.g. Three-seat sofa', ar: 'مثال: أريكة بثلاثة مقاعد' },
  descriptionHint: { en: 'Its age, size and any faults.', ar: 'عمر السلعة ومقاسها وأي عيوب فيها.' },
  price: { en: 'Price', ar: 'السعر' },
  originalPrice: { en: 'Original price (optional)', ar: 'السعر الأصلي (اختياري)' },
  originalPriceHint: {
    en: 'Fill this in to appear under Discounts.',
    ar: 'أدخله ليظهر إعلانك في التخفيضات.',
  },
  beforeDiscount: { en: 'Before the discount', ar: 'قبل الخصم' },
  was: { en: 'Was {{originalPrice, money}}', ar: 'كان {{originalPrice, money}}' },
  percentOff: { en: '{{percent}}% off', ar: 'خصم {{percent}}%' },
  seller: { en: 'Seller', ar: 'البائع' },
  chat: { en: 'Chat to seller', ar: 'راسل البائع' },
  markSold: { en: 'Mark sold', ar: 'تم البيع' },
  markSoldWarning: {
    en: 'It leaves the market and stays in your listings as sold.',
    ar: 'تختفي السلعة من السوق وتبقى في إعلاناتك على أنها بيعت.',
  },
  remove: { en: 'Delete listing', ar: 'حذف الإعلان' },
  removeWarning: {
    en: 'Nobody will see it or its photos again.',
    ar: 'لن يرى أحد الإعلان أو صوره بعد الآن.',
  },
} satisfies Strings;
