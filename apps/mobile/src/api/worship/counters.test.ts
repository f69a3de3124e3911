import { answerCalls } from '../../testing/render';
import { countOnce, countsOn, syncCounters, undoOnce, useCounters } from './counters';

const inLibya = (time) => new Date(`2027-03-${time}:00+02:00`);

beforeEach(() => {
  jest.useFakeTimers({ now: inLibya('01T18:00') });
  useCounters.setState(useCounters.getInitialState());
});
afterEach(() => jest.useRealTimers());

it.each(['02T00:20', '02T04:30'])('gives a count at %s to the evening before', (time) => {
  countOnce('evening', 'e');
  jest.setSystemTime(inLibya(time));
  countOnce('evening', 'e');
  expect(countsOn('evening', new Date())).toEqual({ e: 2 });
  expect(countsOn('evening', inLibya('02T17:00'))).toEqual({});
});

it("keeps a morning's counts beside last night's, until the next dawn", async () => {
  countOnce('evening', 'e');
  jest.setSystemTime(inLibya('02T06:00'));
  countOnce('morning', 'm');
  const dates = [];
  answerCalls({
    'PATCH /adhkar/state': ({ data }) => (dates.push(JSON.parse(data).date), JSON.parse(data)),
  });
  await syncCounters(() => true);
  expect(dates).toEqual(['2027-03-02', '2027-03-01']);
  expect(countsOn('evening', new Date())).toEqual({ e: 1 });
  jest.setSystemTime(inLibya('02T17:00'));
  countOnce('evening', 'e');
  expect(countsOn('morning', new Date()).m).toBe(1);
  expect(countsOn('morning', inLibya('03T05:00'))).toEqual({});
});

it('takes taps back, down to none', () => {
  countOnce('evening', 'e');
  undoOnce('evening', 'e');
  undoOnce('evening', 'e');
  expect(countsOn('evening', new Date())).toEqual({ e: 0 });
  countOnce('evening', 'e');
  expect(countsOn('evening', new Date())).toEqual({ e: 1 });
});

it('goes on from the counts that the first release saved', () => {
  useCounters.setState({ date: '2027-03-01', counts: { m: 3, e: 2 }, isUnsent: true });
  undoOnce('evening', 'e');
  expect([countsOn('morning', new Date()).m, countsOn('evening', new Date()).e]).toEqual([3, 1]);
});
