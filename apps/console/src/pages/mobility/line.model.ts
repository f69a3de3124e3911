import { lineDraft, type PublicLine } from '@lcs/contracts/api/lines';
import type { CityId } from '@lcs/contracts/rules/cities';
import { formatPoint, parsePoint } from '@lcs/contracts/rules/geography';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { z } from 'zod';

export interface LineValues {
  name: string;
  city: CityId;
  stops: string;
  departures: string;
}

/** One stop a line: its name, a colon, then its coordinates. */
const typedStops = z.string().transform((text, context) =>
  text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => {
      const colon = line.lastIndexOf(':');
      const point = parsePoint(line.slice(colon + 1));
      if (point.ok && colon > 0) return { name: line.slice(0, colon), ...point.value };
      context.addIssue({ code: 'custom', message: 'point_malformed' });
      return z.NEVER;
    }),
);

const typedTimes = z.string().transform((text) =>
  text
    .split(/[\s,،]+/)
    .map(cleanTyped)
    .filter(Boolean)
    .map((time) => time.padStart(5, '0')),
);

export const lineForm = lineDraft.extend({
  stops: typedStops.pipe(lineDraft.shape.stops),
  departures: typedTimes.pipe(lineDraft.shape.departures),
});

export function toValues(line?: PublicLine): LineValues {
  return {
    name: line?.name ?? '',
    city: line?.city ?? 'tripoli',
    stops:
      line?.stops.map((stop) => `${stop.name}: \u2066${formatPoint(stop)}\u2069`).join('\n') ?? '',
    departures: line?.departures.join(', ') ?? '',
  };
}
