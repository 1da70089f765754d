import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useThemeColor, type TextColor } from '../theme/colors';

type IconProps = { icon: LucideIcon; size?: number; color?: TextColor; strokeWidth?: number };

export function Icon({ icon: Glyph, size = 20, color = 'foreground', strokeWidth = 2 }: IconProps) {
  const strokeColor = useThemeColor(color);
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} strokeWidth={strokeWidth} />
    </View>
  );
}
