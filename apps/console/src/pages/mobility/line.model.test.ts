import { expect, it } from 'vitest';
import { firstUnreadStop, lineForm, toValues } from './line.model';

it('reads typed stops and times, and reads back what it shows', () => {
  const line = lineForm.parse({
    name: 'خط',
    city: 'tripoli',
    stops: 'الميدان: ٣٢٫٨٩، ١٣٫١٨\r\n\nتاجوراء: 32.88 13.35',
    departures: '7:30، ١٥:٠٠ · 9.15',
  });
  expect(line).toMatchObject({
    stops: [{ name: 'الميدان', lat: 32.89, lng: 13.18 }, { name: 'تاجوراء' }],
    departures: ['07:30', '15:00', '09:15'],
  });
  expect(lineForm.parse(toValues(line))).toEqual(line);
});

it('points at the stop that it cannot read', () => {
  const stops = 'الميدان: 32.89, 13.18\nتاجوراء 32.88 13.35';
  expect(firstUnreadStop(stops)).toBe('تاجوراء 32.88 13.35');
  expect(lineForm.shape.stops.safeParse(stops).success).toBe(false);
});
