import type { AuditNames } from './names';

export const mobilityAudit: AuditNames = {
  desks: ['dispatch'],
  actions: {
    'ambulance.dispatched': { en: 'Dispatched an ambulance', ar: 'إرسال إسعاف' },
    'ambulance.arrived': { en: "Recorded an ambulance's arrival", ar: 'تسجيل وصول إسعاف' },
    'ambulance.closed': { en: 'Closed an ambulance request', ar: 'إغلاق طلب إسعاف' },
    'ambulance.take_back': {
      en: 'Took back a step of an ambulance request',
      ar: 'التراجع عن خطوة في طلب إسعاف',
    },
    'ambulance.acknowledge': {
      en: 'Acknowledged a cancelled ambulance request',
      ar: 'تأكيد العلم بإلغاء طلب إسعاف',
    },
    'lookup.calls': {
      en: 'Read the ended ambulance calls',
      ar: 'الاطلاع على طلبات الإسعاف المنتهية',
    },
    'lookup.trip': { en: 'Read a trip', ar: 'الاطلاع على رحلة' },
    'lookup.drivers': { en: 'Read the list of drivers', ar: 'الاطلاع على قائمة السائقين' },
    'line.add': { en: 'Added a public line', ar: 'إضافة خط نقل' },
    'line.change': { en: 'Changed a public line', ar: 'تعديل خط نقل' },
    'line.remove': { en: 'Removed a public line', ar: 'حذف خط نقل' },
  },
  details: {},
};
