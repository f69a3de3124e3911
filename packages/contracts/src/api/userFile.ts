export const TIMELINE_SECTIONS = [
  'money',
  'sessions',
  'security',
  'disputes',
  'moderation',
  'driving',
  'alerts',
  'staff',
] as const;
export type TimelineSection = (typeof TIMELINE_SECTIONS)[number];
