// Flat colours only: gradients and clips need ids, which clash when a page draws a gift twice.

export const CANVAS = 96;
const RADIUS = CANVAS / 2;

export function shape(fill: string, outline: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function line(stroke: string, width: number, course: string): string {
  return `<path d="${course}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function dot(fill: string, x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function oval(fill: string, x: number, y: number, across: number, down: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;
}

/** Something drawn around the origin, moved to a point, turned clockwise and scaled. */
export function placed(drawing: string, x: number, y: number, degrees = 0, scale = 1): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${drawing}</g>`;
}

export function mirrored(drawing: string): string {
  return `${drawing}<g transform="translate(${CANVAS} 0) scale(-1 1)">${drawing}</g>`;
}

export function backdrop(fill: string): string {
  return dot(fill, RADIUS, RADIUS, RADIUS);
}

/** The part of the round backdrop below a height. `swell` curves its top edge into a dune. */
export function ground(fill: string, y: number, swell = 0): string {
  const half = Math.sqrt(RADIUS ** 2 - (y - RADIUS) ** 2);
  const [start, end] = [RADIUS - half, RADIUS + half];
  const top = `M${start} ${y}Q${RADIUS - half / 2} ${y - swell} ${RADIUS} ${y}T${end} ${y}`;
  return shape(fill, `${top}A${RADIUS} ${RADIUS} 0 0 1 ${start} ${y}Z`);
}

/** A two-tone leaf that points up from the origin. */
export function leaf(light: string, dark: string, width: number): string {
  return (
    shape(light, `M0 0C${-width} -6 ${-width} -15 0 -24Z`) +
    shape(dark, `M0 0C${width} -6 ${width} -15 0 -24Z`)
  );
}

export function star(fill: string): string {
  return shape(fill, 'M0-4Q.6-.6 4 0Q.6.6 0 4Q-.6.6-4 0Q-.6-.6 0-4Z');
}
