// Usage: npm run icons
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { drawMark, type MarkOptions } from './drawMark';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets/brand');

const ON_DARK = { bar: '#F5F2EE', push: '#F0642F', pull: '#63B8D8', legs: '#E8B64C' };
const ON_LIGHT = { bar: '#1C1B19', push: '#CE451B', pull: '#1D6A86', legs: '#E8B64C' };
const WHITE = { bar: '#FFFFFF', push: '#FFFFFF', pull: '#FFFFFF', legs: '#FFFFFF' };
const CHARCOAL = '#23211E';

/** Android masks an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.66;

const IMAGES: Record<string, MarkOptions> = {
  icon: { size: 1024, scale: 1, colors: ON_DARK, background: CHARCOAL },
  'adaptive-icon': { size: 1024, scale: ADAPTIVE_SCALE, colors: ON_DARK },
  'monochrome-icon': { size: 1024, scale: ADAPTIVE_SCALE, colors: WHITE },
  'notification-icon': { size: 96, scale: 1.35, colors: WHITE },
  'splash-light': { size: 768, scale: 1, colors: ON_LIGHT },
  'splash-dark': { size: 768, scale: 1, colors: ON_DARK },
};

async function writeImages(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, options] of Object.entries(IMAGES)) {
    const image = sharp(Buffer.from(drawMark(options)));
    // The App Store rejects an icon that has an alpha channel.
    if (options.background) image.removeAlpha();
    await image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void writeImages();
