import { FONT_FAMILIES, useThemeColor } from '@trisplit/ui';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { createIndices } from '@/domain/collections';
import { useFormatter } from '@/hooks/useFormatter';
import {
  calculateBarLayout,
  CLAMP_WIDTH,
  DRAWING_HEIGHT,
  SLEEVE_START_X,
  type PlateLayout,
} from './barLayout';

const CENTER_Y = DRAWING_HEIGHT / 2;
const LABEL_BASELINE_Y = CENTER_Y + 5;
const COLLAR_WIDTH = 14;
const SHADING_ID = 'cylinder-shading';
/** A row of crosses on the shaft. */
const KNURLING_PATH = createIndices(14)
  .map((index) => `M${index * 5 - 10} ${CENTER_Y - 6}l12 12m0 -12l-12 12`)
  .join('');

type CylinderProps = { x: number; width: number; height: number; rx: number; color: string };

/** The side view of a cylinder on the bar's axis, lit from above. */
function Cylinder({ x, color, ...shape }: CylinderProps) {
  return (
    <G transform={`translate(${x} ${CENTER_Y - shape.height / 2})`}>
      <Rect {...shape} fill={color} />
      <Rect {...shape} fill={`url(#${SHADING_ID})`} />
    </G>
  );
}

type PlateProps = { layout: PlateLayout };

function Plate({ layout: { stack, x, width, height, fill, labelColor } }: PlateProps) {
  const { formatPlateStack } = useFormatter();
  const plateColor = useThemeColor(fill);
  const textColor = useThemeColor(labelColor);
  const label = formatPlateStack(stack);
  return (
    <>
      <Cylinder x={x} width={width} height={height} rx={7} color={plateColor} />
      <Text
        transform={`translate(${x + width / 2} ${LABEL_BASELINE_Y})`}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={label.length > 2 ? 12 : 15}
        fill={textColor}
      >
        {label}
      </Text>
    </>
  );
}

type BarDrawingProps = { plates: number[] };

/** One end of a barbell with `plates`, which are in the display unit. */
export function BarDrawing({ plates }: BarDrawingProps) {
  const { unit } = useFormatter();
  const steelColor = useThemeColor('steel');
  const clampColor = useThemeColor('foreground');
  const highlightColor = useThemeColor('highlight');
  const shadeColor = useThemeColor('shade');
  const { plateLayouts, clampX, sleeveEndX, drawingWidth } = calculateBarLayout(plates, unit);
  const collarX = SLEEVE_START_X - COLLAR_WIDTH;

  return (
    <View aria-hidden style={{ aspectRatio: drawingWidth / DRAWING_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawingWidth} ${DRAWING_HEIGHT}`}>
        <Defs>
          <LinearGradient id={SHADING_ID} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={highlightColor} stopOpacity={0.04} />
            <Stop offset={0.18} stopColor={highlightColor} stopOpacity={0.24} />
            <Stop offset={0.45} stopColor={highlightColor} stopOpacity={0} />
            <Stop offset={0.58} stopColor={shadeColor} stopOpacity={0} />
            <Stop offset={1} stopColor={shadeColor} stopOpacity={0.24} />
          </LinearGradient>
        </Defs>
        <Cylinder x={0} width={SLEEVE_START_X} height={12} rx={0} color={steelColor} />
        <Path d={KNURLING_PATH} stroke={shadeColor} strokeOpacity={0.25} strokeWidth={0.7} />
        <Cylinder x={collarX} width={sleeveEndX - collarX} height={20} rx={4} color={steelColor} />
        <Cylinder x={collarX} width={COLLAR_WIDTH} height={38} rx={4} color={steelColor} />
        {plateLayouts.map((layout) => (
          <Plate key={layout.x} layout={layout} />
        ))}
        {plates.length > 0 && (
          <Cylinder x={clampX} width={CLAMP_WIDTH} height={32} rx={4} color={clampColor} />
        )}
      </Svg>
    </View>
  );
}
