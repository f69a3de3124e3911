import { z } from 'zod';
import { empty, text } from '../fields';
import { route } from '../route';
import { appVersion } from '../rules/appVersion';

export const MAX_CRASH_STACK = 4000;

const pauseMessage = z.object({ ar: text(200), en: text(200) });
const pause = z.object({
  message: pauseMessage.nullable().describe('What users read. Null while payments run.'),
});

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    isUrgent: true,
    summary: 'Answers once the server and its database are ready',
    isPublic: true,
    reply: z.object({ standIn: z.boolean().describe('True where the code 000000 signs in.') }),
  }),
  reportCrash: route({
    method: 'POST',
    path: '/crashes',
    summary: 'Count a crash of the app, and log where in its code it happened',
    isPublic: true,
    body: z.object({
      platform: z.enum(['android', 'ios', 'web']),
      version: appVersion,
      name: z.string().max(80).describe("The error's class. Its message may hold users' words."),
      stack: z.string().max(MAX_CRASH_STACK).describe('The frames alone.'),
    }),
    reply: empty,
  }),
};

export const pauseRoutes = {
  current: route({
    method: 'GET',
    path: '/wallet/pause',
    summary: 'Whether staff have paused all payments, and why',
    allowClosing: true,
    reply: pause,
  }),
  set: route({
    method: 'PUT',
    path: '/staff/payments/pause',
    desks: ['finance'],
    summary: "Pause every user's payments with a message, or with null let them run",
    body: pause,
    reply: pause,
  }),
};
