import { z } from 'zod';
import {
  amount,
  cityId,
  empty,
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
import { draftFields, post, postText } from './posts';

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

interface Pay {
  salaryMin?: number | null;
  salaryMax?: number | null;
}

export function isSalaryInOrder({ salaryMin, salaryMax }: Pay): boolean {
  return !salaryMin || !salaryMax || salaryMin <= salaryMax;
}

const salaryInOrder = z.refine<Pay>(isSalaryInOrder, {
  path: ['salaryMax'],
  message: 'salary_order',
});
const salary = amount.nullable();
const typedSalary = optionalTyped(typedAmount).transform((typed) => typed ?? null);

const jobFields = postText.extend({ kind: jobKind, sector: jobSector, city: cityId });

export const jobForm = jobFields
  .extend({ salaryMin: typedSalary, salaryMax: typedSalary })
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
      .extend({ salaryMin: salary.default(null), salaryMax: salary.default(null), ...draftFields })
      .check(salaryInOrder),
    reply: jobPost,
  }),
  edit: route({
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Edit my job post',
    body: jobFields.extend({ salaryMin: salary, salaryMax: salary }).partial(),
    reply: jobPost,
  }),
  remove: route({
    method: 'DELETE',
    path: '/jobs/:id',
    summary: 'Delete my job post with its applications, and tell those who wait',
    reply: empty,
  }),
  reopen: route({
    method: 'POST',
    path: '/jobs/:id/reopen',
    summary: 'Open my closed job post again',
    reply: jobPost,
  }),
  close: route({
    method: 'POST',
    path: '/jobs/:id/close',
    summary: 'Close my job post, and tell the applicants who wait',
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
