import { useCSSVariable } from 'uniwind';

/** Tailwind generates only the class names that it finds written out in full. */
export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  surface: 'text-surface',
  'accent-text': 'text-accent-text',
  'accent-foreground': 'text-accent-foreground',
  danger: 'text-danger',
  rust: 'text-rust',
  teal: 'text-teal',
  gold: 'text-gold',
  'on-fill': 'text-on-fill',
  'on-gold-fill': 'text-on-gold-fill',
};

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

type ColorToken =
  | TextColor
  | 'background'
  | 'surface-secondary'
  | 'surface-tertiary'
  | 'separator'
  | 'accent'
  | 'accent-soft'
  | 'gold-fill'
  | 'green'
  | 'steel'
  | 'highlight'
  | 'shade';

/** Returns the current theme's value of `token`, for components that take no class names. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--${token}`));
}
