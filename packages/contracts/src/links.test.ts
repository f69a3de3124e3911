import { expect, it } from 'vitest';
import { links, webPath } from './links';

it('fills in a path and its query', () => {
  expect(links.wallet()).toBe('/wallet');
  expect(links.jobApplicants('7')).toBe('/jobs/7/applicants');
  expect(links.video('7', { show: 'comments' })).toBe('/videos/7?show=comments');
  expect(links.paymentRequests({ box: 'sent' })).toBe('/wallet/requests?box=sent');
  expect(webPath(links.video('7'))).toBe('/app/videos/7');
});

it('keeps a value from reading as part of the path, and leaves out a missing one', () => {
  expect(links.video('a/b', { q: 'a&b', topic: undefined })).toBe('/videos/a%2Fb?q=a%26b');
});

it('gives the navigator one pattern for each link', () => {
  expect(links.receipt.pattern).toBe('wallet/receipt/:id');
  const shapes = Object.values(links).map(({ pattern }) => pattern.replace(/:\w+/g, ':'));
  expect(new Set(shapes).size).toBe(shapes.length);
});
