import { useThemeColor } from '@trisplit/ui';
import { View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { interpolateColor } from 'react-native-reanimated';
import type { Muscle } from '@/domain/model';

const SIDES = ['front', 'back'] as const;

/** The height in points at which the library draws a figure with `scale` 1. */
const UNSCALED_HEIGHT = 400;

/** The share of the muted colour, over the surface colour, in a part with intensity 0. */
const BASE_COLOR_FRACTION = 0.25;

type BodyPart = { slug: Slug; muscles: Muscle[]; side?: (typeof SIDES)[number] };

/** Parts without a muscle are listed too, because the library gives an unlisted part a fixed colour. */
const BODY_PARTS: BodyPart[] = [
  { slug: 'deltoids', muscles: ['frontDelts', 'sideDelts'], side: 'front' },
  { slug: 'deltoids', muscles: ['rearDelts', 'sideDelts'], side: 'back' },
  { slug: 'chest', muscles: ['chest'] },
  { slug: 'triceps', muscles: ['triceps'] },
  { slug: 'biceps', muscles: ['biceps'] },
  { slug: 'forearm', muscles: ['forearms'] },
  { slug: 'upper-back', muscles: ['lats', 'upperBack'] },
  { slug: 'trapezius', muscles: ['traps'] },
  { slug: 'lower-back', muscles: ['lowerBack'] },
  { slug: 'abs', muscles: ['abs'] },
  { slug: 'obliques', muscles: ['obliques'] },
  { slug: 'gluteal', muscles: ['glutes'] },
  { slug: 'quadriceps', muscles: ['quads'] },
  { slug: 'hamstring', muscles: ['hamstrings'] },
  { slug: 'adductors', muscles: ['adductors'] },
  { slug: 'calves', muscles: ['calves'] },
  { slug: 'hair', muscles: [] },
  { slug: 'head', muscles: [] },
  { slug: 'neck', muscles: [] },
  { slug: 'hands', muscles: [] },
  { slug: 'knees', muscles: [] },
  { slug: 'tibialis', muscles: [] },
  { slug: 'ankles', muscles: [] },
  { slug: 'feet', muscles: [] },
];

function mixColors(fromColor: string, toColor: string, fraction: number): string {
  return interpolateColor(fraction, [0, 1], [fromColor, toColor], 'RGB', { gamma: 1 });
}

/** The tint of each muscle, from 0 (none, the default) to 1 (the accent colour). */
export type MuscleIntensities = Partial<Record<Muscle, number>>;

type BodyMapProps = {
  intensities: MuscleIntensities;
  /** The height of the figures in points, which equals their combined width. */
  size: number;
};

/** Decorative front and back figures for a card. Name the tinted muscles in text beside it. */
export function BodyMap({ intensities, size }: BodyMapProps) {
  const surfaceColor = useThemeColor('surface');
  const mutedColor = useThemeColor('muted');
  const accentColor = useThemeColor('accent-text');
  const baseColor = mixColors(surfaceColor, mutedColor, BASE_COLOR_FRACTION);

  function colorBodyPart({ slug, muscles }: BodyPart) {
    const intensity = Math.max(0, ...muscles.map((muscle) => intensities[muscle] ?? 0));
    return { slug, color: mixColors(baseColor, accentColor, intensity) };
  }

  return (
    <View aria-hidden className="pointer-events-none flex-row">
      {SIDES.map((side) => (
        <Body
          key={side}
          side={side}
          border="none"
          scale={size / UNSCALED_HEIGHT}
          data={BODY_PARTS.filter((part) => !part.side || part.side === side).map(colorBodyPart)}
        />
      ))}
    </View>
  );
}
