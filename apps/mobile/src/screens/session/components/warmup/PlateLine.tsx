import { Icon, Pressable, Text } from '@trisplit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isExactLoad, type BarLoad } from '@/domain/plates';
import { useFormatter } from '@/hooks/useFormatter';

type PlateLineProps = { load: BarLoad; weightKg: number; onPress: () => void };

/** Two lines fit its minimum height, so a weight step does not move the buttons below it. */
export function PlateLine({ load, weightKg, onPress }: PlateLineProps) {
  const { t } = useTranslation();
  const { unit, formatExactWeight, formatPlates } = useFormatter();
  const plates = formatPlates(load.plates);
  const weight = formatExactWeight(load.loadedWeightKg);
  const isExact = isExactLoad(load, weightKg, unit);
  return (
    <Pressable
      accessibilityHint={t('guidance.plates.openHint')}
      className="min-h-11 pt-0.5"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="caption" color="muted" className="shrink" numberOfLines={isExact ? 2 : 1}>
          {t('guidance.plates.perSide', { plates })}
        </Text>
        <Icon icon={ChevronDown} size={14} color="muted" />
      </View>
      {!isExact && (
        <Text variant="captionStrong" color="muted">
          {t('guidance.plates.nearestWeight', { weight })}
        </Text>
      )}
    </Pressable>
  );
}
