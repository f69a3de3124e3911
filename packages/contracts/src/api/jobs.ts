import { z } from 'zod';
import {
  amount,
  cityId,
  id,
  moment,
  money,
  optionalTyped,
  pageOf,
  pageQuery,
  person,
  searchQuery,
  text,
  typedAmount,
} from '../fields';
import { route } from '../route';
import { clientId, post, postText } from './posts';

export const jobKind = z.enum(['need', 'offer']);
export type JobKind = z.infer<typeof jobKind>;
export const jobSector = z.enum(['public', 'private']);
export type JobSector = z.infer<typeof jobSector>;

export const hiringDecision = z.enum(['shortlisted', 'hired', 'rejected']);
const applicationStatus = z.enum(['sent', ...hiringDecision.options]);

export const jobPost = post.extend({
  ownerId: id,
  owner: person,
  kind: jobKind,
  sector: jobSector,
  city: cityId,
  salaryMin: money.nullable(),
  salaryMax: money.nullable(),
  status: z.enum(['open', 'closed']),
  applicationStatus: applicationStatus.nullable().describe("Of the caller's own application."),
});
export type JobPost = z.infer<typeof jobPost>;

export const application = z.object({
  id,
  jobId: id,
  jobTitle: z.string(),
  applicantId: id,
  applicant: person,
  message: z.string(),
  status: applicationStatus,
  createdAt: moment,
});
export type Application = z.infer<typeof application>;

const salaryInOrder = z.refine<{ salaryMin?: number | null; salaryMax?: number | null }>(
  ({ salaryMin, salaryMax }) => !salaryMin || !salaryMax || salaryMin <= salaryMax,
  { path: ['salaryMax'], message: 'salary_order' },
);

const jobFields = postText.extend({ kind: jobKind, sector: jobSector, city: cityId });

export const jobForm = jobFields
  .extend({ salaryMin: optionalTyped(typedAmount), salaryMax: optionalTyped(typedAmount) })
  .check(salaryInOrder);

export const jobRoutes = {
  list: route({
    method: 'GET',
    path: '/jobs',
    summary: 'Open job posts, newest first',
    query: searchQuery.extend({
      city: cityId.optional(),
      sector: jobSector.optional(),
      kind: jobKind.optional(),
    }),
    reply: pageOf(jobPost),
  }),
  mine: route({
    method: 'GET',
    path: '/jobs/mine',
    summary: 'My job posts',
    query: pageQuery,
    reply: pageOf(jobPost),
  }),
  one: route({ method: 'GET', path: '/jobs/:id', summary: 'One job post', reply: jobPost }),
  create: route({
    method: 'POST',
    path: '/jobs',
    summary: 'Post a staffing need or offer a service',
    body: jobFields
      .extend({ salaryMin: amount.nullish(), salaryMax: amount.nullish(), clientId })
      .check(salaryInOrder),
    reply: jobPost,
  }),
  close: route({
    method: 'POST',
    path: '/jobs/:id/close',
    summary: 'Close my job post',
    reply: jobPost,
  }),
  apply: route({
    method: 'POST',
    path: '/jobs/:id/apply',
    summary:
      'Apply to a need and open a chat with its owner. A repeat returns the first application',
    body: z.object({ message: text(1000) }),
    reply: application.extend({ roomId: id }),
  }),
  applicants: route({
    method: 'GET',
    path: '/jobs/:id/applications',
    summary: 'The applications to my job post',
    query: pageQuery,
    reply: pageOf(application),
  }),
  myApplications: route({
    method: 'GET',
    path: '/jobs/applications',
    summary: 'The applications that I sent',
    query: pageQuery,
    reply: pageOf(application),
  }),
  decide: route({
    method: 'PATCH',
    path: '/jobs/applications/:id',
    summary: 'Shortlist, hire or reject an applicant to my job post',
    body: z.object({ status: hiringDecision }),
    reply: application,
  }),
};
