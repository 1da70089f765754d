import sharp from 'sharp';
import { createScene } from '../createScene';
import type { CatalogDemo } from '../exercises';
import type { Camera } from '../render/Camera';
import { frameFigure, frameScenes } from '../render/framing';
import { renderFrame } from '../render/renderFrame';
import { getAssetPaths } from './paths';

const LOOP_SIZE_PX = 512;
const THUMBNAIL_SIZE_PX = 448;
const FULL_SCREEN_SIZE_PX = 900;
/** Poses from phase 0 to phase 1 inclusive. The loop plays them forward, then backward. */
const POSE_COUNT = 16;
const FRAME_DELAY_MS = 60;
const END_DELAY_MS = 260;

/** Samples a cosine easing without its flat ends, where consecutive frames would look equal. */
function getPhase(poseIndex: number): number {
  const maxAngleRad = 0.42 * Math.PI;
  const angleRad = ((2 * poseIndex) / (POSE_COUNT - 1) - 1) * maxAngleRad;
  return (1 + Math.sin(angleRad) / Math.sin(maxAngleRad)) / 2;
}

function renderLoop(demo: CatalogDemo, camera: Camera) {
  const size = LOOP_SIZE_PX;
  const forwardFrames = Array.from({ length: POSE_COUNT }, (_, index) =>
    renderFrame(createScene(demo, getPhase(index)), camera, size),
  );
  const frames = [...forwardFrames, ...forwardFrames.slice(1, -1).reverse()];
  const delay = frames.map((_, index) =>
    index % (POSE_COUNT - 1) === 0 ? END_DELAY_MS : FRAME_DELAY_MS,
  );
  return sharp(Buffer.concat(frames), {
    raw: { width: size, height: size * frames.length, channels: 4, pageHeight: size },
  }).webp({ quality: 78, alphaQuality: 80, loop: 0, delay });
}

function renderStill(demo: CatalogDemo, phase: number, camera: Camera, size: number) {
  return sharp(renderFrame(createScene(demo, phase), camera, size), {
    raw: { width: size, height: size, channels: 4 },
  }).webp({ quality: 80, smartSubsample: true });
}

/** Renders the four images of `demo` and returns their total size in bytes. */
export async function writeAssets(demo: CatalogDemo): Promise<number> {
  const { slug, view, stillPhase } = demo;
  const paths = getAssetPaths(slug);
  const camera = frameScenes(
    view,
    [0, 0.25, 0.5, 0.75, 1].map((phase) => createScene(demo, phase)),
  );
  const thumbnailCamera = frameFigure(demo, createScene(demo, stillPhase));
  const files = [
    await renderLoop(demo, camera).toFile(paths.loop),
    await renderStill(demo, stillPhase, thumbnailCamera, THUMBNAIL_SIZE_PX).toFile(paths.still),
    await renderStill(demo, 0, camera, FULL_SCREEN_SIZE_PX).toFile(paths.start),
    await renderStill(demo, 1, camera, FULL_SCREEN_SIZE_PX).toFile(paths.finish),
  ];
  return files.reduce((sum, { size }) => sum + size, 0);
}
