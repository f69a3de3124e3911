import { lineDraft, type PublicLine } from '@lcs/contracts/api/lines';
import type { CityId } from '@lcs/contracts/rules/cities';
import { formatPoint, parsePoint } from '@lcs/contracts/rules/geography';
import { cleanTyped, isolateLtr } from '@lcs/contracts/rules/typedInput';
import { z } from 'zod';

export interface LineValues {
  name: string;
  city: CityId;
  stops: string;
  departures: string;
}

function linesOf(text: string): string[] {
  return text.split('\n').filter((line) => line.trim());
}

/** One stop a line: its name, a colon, then its coordinates. */
function readStop(line: string): PublicLine['stops'][number] | undefined {
  const colon = line.lastIndexOf(':');
  const point = parsePoint(line.slice(colon + 1));
  return point.ok && colon > 0 ? { name: line.slice(0, colon), ...point.value } : undefined;
}

export function firstUnreadStop(text: string): string | undefined {
  return linesOf(text).find((line) => !readStop(line));
}

const typedStops = z
  .string()
  .refine((text) => !firstUnreadStop(text), 'point_malformed')
  .transform((text) => linesOf(text).flatMap((line) => readStop(line) ?? []));

const typedTimes = z.string().transform((text) =>
  text
    .split(/[\s,،;·]+/)
    .map(cleanTyped)
    .filter(Boolean)
    .map((time) => time.replace(/[.٫]/, ':').padStart('00:00'.length, '0')),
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
      line?.stops.map((stop) => `${stop.name}: ${isolateLtr(formatPoint(stop))}`).join('\n') ?? '',
    departures: line?.departures.join(', ') ?? '',
  };
}
