import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { twJoin } from 'tailwind-merge';
import { TEXT_COLOR_CLASSES, type TextColor } from '../theme/colors';

/** `maxScale` limits the system text size, so that large type still fits a 320-point screen. */
const VARIANTS = {
  display: {
    className: 'font-extrabold text-[40px] leading-[48px] tracking-[-1px]',
    maxScale: 1.2,
  },
  title: {
    className: 'font-extrabold text-[30px] leading-[38px] tracking-[-0.6px]',
    maxScale: 1.3,
  },
  statistic: {
    className: 'font-extrabold text-[26px] leading-[32px] tracking-[-0.4px]',
    maxScale: 1.4,
  },
  cardTitle: {
    className: 'font-extrabold text-[21px] leading-[27px] tracking-[-0.3px]',
    maxScale: 1.6,
  },
  subtitle: {
    className: 'font-extrabold text-[18px] leading-[24px] tracking-[-0.2px]',
    maxScale: 1.8,
  },
  heading: { className: 'font-bold text-[16px] leading-[22px]', maxScale: 2 },
  body: { className: 'font-medium text-[15px] leading-[21px]', maxScale: 2 },
  label: { className: 'font-semibold text-[15px] leading-[21px]', maxScale: 2 },
  control: { className: 'font-bold text-[14px] leading-[19px]', maxScale: 1.6 },
  caption: { className: 'font-medium text-[13px] leading-[18px]', maxScale: 2 },
  captionStrong: { className: 'font-bold text-[13px] leading-[18px]', maxScale: 2 },
  small: { className: 'font-bold text-[11px] leading-[15px]', maxScale: 1.3 },
  section: {
    className: 'font-bold text-[11px] leading-[15px] tracking-[1px] uppercase',
    maxScale: 2,
  },
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
const NATURAL_LINE_HEIGHT_STYLE: TextStyle = { lineHeight: undefined };

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Uses digits of equal width, for numbers that tick or line up. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  maxFontSizeMultiplier = VARIANTS[variant].maxScale,
  className,
  style,
  ...props
}: TextProps) {
  // Android scales a fixed line height beyond `maxFontSizeMultiplier`.
  const needsNaturalLineHeight =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={twJoin(VARIANTS[variant].className, TEXT_COLOR_CLASSES[color], className)}
      style={[
        isTabular && TABULAR_STYLE,
        needsNaturalLineHeight && NATURAL_LINE_HEIGHT_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
