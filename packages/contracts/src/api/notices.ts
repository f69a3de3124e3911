import { z } from 'zod';
import { empty, id, moment, pageOf, pageQuery } from '../fields';
import { LANGUAGES } from '../messages/phrase';
import { route, serverEvent } from '../route';

export const notice = z.object({
  id,
  kind: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  link: z.string().nullable().describe("The app's path to what the notice is about."),
  isRead: z.boolean(),
  createdAt: moment,
});
export type Notice = z.infer<typeof notice>;

/** The badge stops counting here. */
export const MAX_UNREAD_COUNT = 99;
export const NOTICE_LIFE_DAYS = 180;

export const MONEY_ALERTS_PER_DAY = 10;

export const alertSettings = z.object({
  language: z.enum(LANGUAGES).describe('Of texts and mails.'),
  wantsMoneyAlerts: z.boolean().describe('Security alerts cannot be turned off.'),
});
export type AlertSettings = z.infer<typeof alertSettings>;

export const noticeRoutes = {
  alerts: route({
    method: 'GET',
    path: '/me/alerts',
    summary: 'How I am told by SMS and mail',
    allowClosing: true,
    reply: alertSettings,
  }),
  changeAlerts: route({
    method: 'PATCH',
    path: '/me/alerts',
    summary: 'Change how I am told by SMS and mail',
    allowClosing: true,
    body: alertSettings.partial(),
    reply: alertSettings,
  }),
  list: route({
    method: 'GET',
    path: '/notices',
    summary: 'My notices, newest first',
    allowClosing: true,
    query: pageQuery,
    reply: pageOf(notice),
  }),
  unread: route({
    method: 'GET',
    path: '/notices/unread',
    summary: `How many notices I have not read, up to ${MAX_UNREAD_COUNT}`,
    allowClosing: true,
    reply: z.object({ count: z.int() }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark my notices as read, up to and including one',
    allowClosing: true,
    body: z.object({ upTo: id }),
    reply: empty,
  }),
};

export const noticeArrived = serverEvent({
  name: 'notice',
  summary: 'A new entry in my inbox',
  data: notice,
});
