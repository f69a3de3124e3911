import { personName } from '@lcs/client/format';
import { METRES_PER_KM } from '@lcs/client/places';
import {
  fitViewport,
  labelsWithRoom,
  MAP_HEIGHT,
  panned,
  PIN_RADIUS,
  projection,
  ZOOM_STEP,
  zoomed,
  type Viewport,
} from '@lcs/client/sketch';
import { STATUSES } from '@lcs/client/statuses';
import type { DispatchCase } from '@lcs/contracts/api/ambulance';
import { CITIES } from '@lcs/contracts/rules/cities';
import { KM_PER_DEGREE, LIBYA_BORDER } from '@lcs/contracts/rules/geography';
import { Minus, Plus } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { needsDispatcher } from './board';

const METRES_PER_DEGREE = KM_PER_DEGREE * METRES_PER_KM;

/** Each call that has a position, inside the circle where its caller may be. */
export function CallMap({ calls }: { calls: DispatchCase[] }): ReactNode {
  const { t } = useTranslation();
  const frame = useRef<HTMLDivElement>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setWidth(entry?.contentRect.width ?? 0));
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  const pins = calls.flatMap((request) => {
    const { id, lat, lng, accuracyM, status } = request;
    if (lat === null || lng === null) return [];
    const tone = needsDispatcher(request) ? ('red' as const) : STATUSES[status].tone;
    return { id, lat, lng, accuracyM, tone, label: personName(request) };
  });
  // A view that the operator chose lasts until the calls change, so a new one is always in sight.
  const callIds = pins.map(({ id }) => id).join();
  const [chosen, setChosen] = useState<{ callIds: string; view: Viewport }>();
  const view =
    chosen?.callIds === callIds ? chosen.view : fitViewport(pins.length > 0 ? pins : [...CITIES]);
  const look = (next: Viewport): void => setChosen({ callIds, view: next });
  const { toPixels } = projection(view, width);
  const pixelsPerMetre = MAP_HEIGHT / view.span / METRES_PER_DEGREE;

  return (
    <div className="call-map" ref={frame}>
      <svg
        role="img"
        aria-label={t('mobility.map')}
        height={MAP_HEIGHT}
        onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
        onPointerMove={({ buttons, movementX, movementY }) => {
          if (buttons === 1) look(panned(view, movementX, movementY));
        }}
      >
        <polygon points={LIBYA_BORDER.map(([lng, lat]) => toPixels({ lat, lng })).join(' ')} />
        {pins.map((pin) => {
          const [cx, cy] = toPixels(pin);
          return (
            <g key={pin.id} style={{ fill: `var(--${pin.tone})` }}>
              <circle cx={cx} cy={cy} r={(pin.accuracyM ?? 0) * pixelsPerMetre} opacity={0.15} />
              <circle cx={cx} cy={cy} r={PIN_RADIUS} />
            </g>
          );
        })}
        {labelsWithRoom(view, width, pins).map(({ text, city, x, y }, index) => (
          <g key={city?.id ?? index} style={{ fill: `var(--${city ? 'muted' : 'strong'})` }}>
            {city && <circle cx={x} cy={toPixels(city)[1]} r={2.5} />}
            <text x={x} y={y}>
              {text}
            </text>
          </g>
        ))}
      </svg>
      <div className="row">
        <Button
          kind="secondary"
          icon={Plus}
          aria-label={t('mobility.zoomIn')}
          onClick={() => look(zoomed(view, 1 / ZOOM_STEP))}
        />
        <Button
          kind="secondary"
          icon={Minus}
          aria-label={t('mobility.zoomOut')}
          onClick={() => look(zoomed(view, ZOOM_STEP))}
        />
      </div>
    </div>
  );
}
