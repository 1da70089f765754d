import { readFileSync } from 'node:fs';
import path from 'node:path';

const MIN_TEXT_CONTRAST = 4.5;
const THEME_CSS = readFileSync(path.join(__dirname, '../theme.css'), 'utf8');
const SURFACES = ['background', 'surface', 'surface-secondary', 'surface-tertiary', 'overlay'];

/** The backgrounds on which each text token is used. */
const BACKGROUNDS_BY_TEXT = {
  foreground: [...SURFACES, 'accent-soft', 'danger-soft'],
  muted: [...SURFACES, 'accent-soft', 'danger-soft'],
  surface: ['foreground'],
  'accent-foreground': ['accent'],
  'accent-text': ['background', 'surface', 'surface-tertiary', 'accent-soft'],
  danger: ['background', 'surface', 'danger-soft'],
  rust: ['background', 'surface'],
  teal: ['background', 'surface'],
  gold: ['background', 'surface'],
  'on-fill': ['rust', 'teal', 'green'],
  'on-gold-fill': ['gold-fill'],
};

function readToken(theme, token) {
  const block = THEME_CSS.split(`@variant ${theme}`)[1];
  return new RegExp(`--${token}: #(\\w{6});`).exec(block)[1];
}

/** Returns the WCAG 2 relative luminance of a six-digit hexadecimal colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color, 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(['light', 'dark'])('%s theme', (theme) => {
  it.each(PAIRS)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(
      calculateContrast(readToken(theme, text), readToken(theme, background)),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['foreground', 'muted', 'accent-text', 'danger', 'teal', 'gold'])(
    'has a contrast of 4.5 for dark-theme %s on the inverse surface',
    (text) => {
      expect(
        calculateContrast(readToken('dark', text), readToken(theme, 'surface-inverse')),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
