export type MarkOptions = {
  /** Width and height in pixels. */
  size: number;
  /** Size of the mark relative to the app icon's. */
  scale: number;
  colors: Record<'bar' | 'push' | 'pull' | 'legs', string>;
  background?: string;
};

/** The parts from left to right, on a 1024-unit canvas whose origin is its centre. */
const PARTS = [
  { color: 'bar', x: -352, width: 130, height: 64, radius: 20 },
  { color: 'bar', x: -250, width: 46, height: 156, radius: 20 },
  { color: 'push', x: -184, width: 132, height: 600, radius: 48 },
  { color: 'pull', x: -32, width: 132, height: 460, radius: 48 },
  { color: 'legs', x: 120, width: 132, height: 320, radius: 48 },
  { color: 'bar', x: 272, width: 80, height: 88, radius: 22 },
] as const;

/** Returns the SVG of Trisplit's mark: the end of a barbell with one plate per day. */
export function drawMark({ size, scale, colors, background = 'none' }: MarkOptions): string {
  const rectangles = PARTS.map(
    ({ color, x, width, height, radius }) =>
      `<rect x="${x}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${colors[color]}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale})">${rectangles.join('')}</g>
  </svg>`;
}
