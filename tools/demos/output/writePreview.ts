import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { createScene } from '../createScene';
import type { CatalogDemo } from '../exercises';
import { frameFigure, frameScenes } from '../render/framing';
import { renderFrame } from '../render/renderFrame';
import { PREVIEW_DIRECTORY } from './paths';

const PHASES = [0, 0.5, 1];
const SIDE_VIEW = { azimuth: 90, elevation: 2 };
const LIGHT_BACKGROUND = '#F1EEEA';
const DARK_BACKGROUND = '#302D29';

function renderRow(demo: CatalogDemo, size: number): Buffer[] {
  const scenes = PHASES.map((phase) => createScene(demo, phase));
  const stillScene = createScene(demo, demo.stillPhase);
  return [
    ...[demo.view, SIDE_VIEW].flatMap((view) => {
      const camera = frameScenes(view, scenes);
      return scenes.map((scene) => renderFrame(scene, camera, size));
    }),
    renderFrame(stillScene, frameFigure(demo, stillScene), size),
  ];
}

/**
 * Writes a contact sheet and returns its path. Each row shows the start, middle and end poses of
 * a demo on the light theme, then the same from the side and the thumbnail on the dark theme.
 */
export async function writePreview(demos: CatalogDemo[], size: number): Promise<string> {
  const createBackground = (columnCount: number, background: string) => ({
    create: {
      width: size * columnCount,
      height: size * demos.length,
      channels: 3 as const,
      background,
    },
  });
  const tiles = demos.flatMap((demo, row) =>
    renderRow(demo, size).map((input, column) => ({
      input,
      raw: { width: size, height: size, channels: 4 as const },
      left: column * size,
      top: row * size,
    })),
  );
  const outputPath = path.join(PREVIEW_DIRECTORY, 'demos.png');
  mkdirSync(PREVIEW_DIRECTORY, { recursive: true });
  await sharp(createBackground(2 * PHASES.length + 1, DARK_BACKGROUND))
    .composite([
      { input: createBackground(PHASES.length, LIGHT_BACKGROUND), left: 0, top: 0 },
      ...tiles,
    ])
    .toFile(outputPath);
  return outputPath;
}
