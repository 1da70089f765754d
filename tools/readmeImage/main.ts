// Usage: npm run readme-image
import path from 'node:path';
import sharp from 'sharp';
import { getByName } from '../../dev/getByName';
import { withPreview } from '../browser/withPreview';
import { captureScene, OUTPUT_DIRECTORY } from '../screenshots/captureScene';
import { SCENES } from '../screenshots/allScenes';

const IMAGE_PATH = path.resolve(__dirname, '../../docs/screens.webp');
const CORNER_MASK = Buffer.from(
  '<svg width="780" height="1688"><rect width="780" height="1688" rx="88"/></svg>',
);
const COLOR_SCHEMES_BY_SCENE = {
  'home-next-up': 'light',
  'session-resting': 'light',
  'exercise-detail-how-to': 'light',
  'journal-month': 'dark',
  'charts-exercise': 'dark',
};

void withPreview(async (preview) => {
  const images: Buffer[] = [];
  for (const [name, colorScheme] of Object.entries(COLOR_SCHEMES_BY_SCENE)) {
    await captureScene(preview, name, getByName(SCENES, name, 'scene'), { scale: 2 });
    const screenshot = sharp(path.join(OUTPUT_DIRECTORY, `${colorScheme}-390`, `${name}.png`));
    images.push(await screenshot.composite([{ input: CORNER_MASK, blend: 'dest-in' }]).toBuffer());
  }
  const join = { across: images.length, shim: 40, background: 'transparent' };
  await sharp(images, { join }).webp({ quality: 82 }).toFile(IMAGE_PATH);
});
