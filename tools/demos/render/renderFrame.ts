import type { Scene } from '../createScene';
import { Color, MathUtils, Vector3 } from '../math';
import type { Camera } from './Camera';
import { FloorShadow } from './FloorShadow';
import { MARGIN_FRACTION } from './framing';
import { RayMarcher } from './RayMarcher';

const { lerp, smoothstep } = MathUtils;
const CHANNEL_COUNT = 4;
const GREEN_CHANNEL = 1;
const ALPHA_CHANNEL = 3;
/** A pixel is supersampled if its green or alpha differs from a neighbour's by more than this. */
const EDGE_THRESHOLD = 22;
/** The floor shadow fades out over this fraction of the image size at each border. */
const SHADOW_FADE_FRACTION = 0.09;
const CENTER_SAMPLE = [{ x: 0.5, y: 0.5 }];
const ROTATED_GRID_SAMPLES = [
  { x: 0.375, y: 0.125 },
  { x: 0.875, y: 0.375 },
  { x: 0.625, y: 0.875 },
  { x: 0.125, y: 0.625 },
];

function isEdge(pixels: Uint8ClampedArray, size: number, byteIndex: number): boolean {
  const value = pixels[byteIndex] ?? 0;
  const left = pixels[byteIndex - CHANNEL_COUNT] ?? 0;
  const right = pixels[byteIndex + CHANNEL_COUNT] ?? 0;
  const above = pixels[byteIndex - CHANNEL_COUNT * size] ?? 0;
  const below = pixels[byteIndex + CHANNEL_COUNT * size] ?? 0;
  return (
    Math.max(left, right, above, below) - value > EDGE_THRESHOLD ||
    value - Math.min(left, right, above, below) > EDGE_THRESHOLD
  );
}

/** Returns `size` × `size` RGBA pixels with straight alpha, which is 0 along the border. */
export function renderFrame(scene: Scene, camera: Camera, size: number): Buffer {
  const rayMarcher = new RayMarcher(scene, camera);
  const floorShadow = new FloorShadow(scene.surface);
  const { min, max } = camera.viewport;
  const pixelSize = (max.x - min.x) / size;
  const marginSize = size * MARGIN_FRACTION;
  const pixels = new Uint8ClampedArray(size * size * CHANNEL_COUNT);
  const colorSum = new Color();
  const direction = new Vector3();

  function renderPixel(column: number, row: number, samples: typeof CENTER_SAMPLE): void {
    const x = min.x + column * pixelSize;
    const y = min.y + row * pixelSize;
    let hitCount = 0;
    colorSum.setScalar(0);
    for (const sample of samples) {
      const color = rayMarcher.traceRay(x + sample.x * pixelSize, y + sample.y * pixelSize);
      if (!color) continue;
      colorSum.add(color);
      hitCount++;
    }
    const borderDistance = Math.min(column, row, size - 1 - column, size - 1 - row);
    const shadowOpacity =
      floorShadow.getOpacity(camera.position, camera.computeRayDirection(x, y, direction)) *
      smoothstep(borderDistance, 0, size * SHADOW_FADE_FRACTION);
    const alpha = lerp(shadowOpacity, 1, hitCount / samples.length);
    if (hitCount > 0) colorSum.multiplyScalar(255 / (samples.length * alpha));
    const byteIndex = (row * size + column) * CHANNEL_COUNT;
    colorSum.toArray(pixels, byteIndex);
    // Equipment that a thumbnail crops fades out within the margin.
    pixels[byteIndex + ALPHA_CHANNEL] = 255 * alpha * smoothstep(borderDistance, 0, marginSize);
  }

  for (let row = 1; row < size - 1; row++)
    for (let column = 1; column < size - 1; column++) renderPixel(column, row, CENTER_SAMPLE);

  const aliasedPixels = pixels.slice();
  for (let row = 1; row < size - 1; row++)
    for (let column = 1; column < size - 1; column++) {
      const byteIndex = (row * size + column) * CHANNEL_COUNT;
      if (
        isEdge(aliasedPixels, size, byteIndex + GREEN_CHANNEL) ||
        isEdge(aliasedPixels, size, byteIndex + ALPHA_CHANNEL)
      )
        renderPixel(column, row, ROTATED_GRID_SAMPLES);
    }
  return Buffer.from(pixels.buffer);
}
