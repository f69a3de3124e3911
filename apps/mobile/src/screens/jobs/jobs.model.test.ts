import { jobMove } from './jobs.model';

const NEED = { ownerId: 'owner', kind: 'need', status: 'open', applicationStatus: null } as const;

test.each([
  ['apply', 'reader', {}],
  ['contact', 'reader', { kind: 'offer' }],
  ['none', 'reader', { status: 'closed' }],
  ['contact', 'reader', { status: 'closed', applicationStatus: 'hired' }],
  ['manage', 'owner', { status: 'closed' }],
  ['none', 'owner', { kind: 'offer', status: 'closed' }],
] as const)('the move is %s for the %s of %j', (move, myId, changes) => {
  expect(jobMove({ ...NEED, ...changes }, myId)).toBe(move);
});
