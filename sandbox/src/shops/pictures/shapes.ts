/** `main` and `shade` take the variant's colour. */
export type Paint =
  'main' | 'shade' | 'white' | 'dark' | 'steel' | 'glass' | 'gold' | 'cocoa' | 'none';

export const path = (paint: Paint, d: string): string => `<path class="${paint}" d="${d}"/>`;

export const line = (d: string): string => path('none', d);

/** A strap, cord or handle: a thick stroke with the same outline as every other shape. */
export const band = (paint: Paint, d: string): string =>
  `<path class="edge" d="${d}"/><path class="band-${paint}" d="${d}"/>`;

export const box = (paint: Paint, x: number, y: number, w: number, h: number, radius = 3): string =>
  `<rect class="${paint}" x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}"/>`;

export const oval = (paint: Paint, x: number, y: number, rx: number, ry = rx): string =>
  `<ellipse class="${paint}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`;

export const moved = (transform: string, ...shapes: string[]): string =>
  `<g transform="${transform}">${shapes.join('')}</g>`;

/** The shapes, and their mirror image across the middle of the picture. */
export const mirrored = (...shapes: string[]): string =>
  shapes.join('') + moved('translate(100) scale(-1 1)', ...shapes);
