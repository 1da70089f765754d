import { FadeIn, Icon, LongPressable, Text } from '@trisplit/ui';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoadType } from '@/domain/model';
import type { SetChip } from '@/domain/setChips';
import { useFormatter } from '@/hooks/useFormatter';

const TEXT_COLORS = {
  logged: { reps: 'surface', caption: 'surface' },
  next: { reps: 'accent-text', caption: 'accent-text' },
  pending: { reps: 'foreground', caption: 'muted' },
} as const;

type SetChipButtonProps = {
  chip: SetChip;
  loadType: LoadType;
  isNext: boolean;
  isRecord: boolean;
  onPress: () => void;
  onLongPress: () => void;
};

export function SetChipButton({
  chip,
  loadType,
  isNext,
  isRecord,
  ...handlers
}: SetChipButtonProps) {
  const { t } = useTranslation();
  const { formatLoad, formatWeight } = useFormatter();
  const number = chip.setIndex + 1;
  const pendingColors = isNext ? TEXT_COLORS.next : TEXT_COLORS.pending;
  const colors = chip.entry ? TEXT_COLORS.logged : pendingColors;
  const accessibleName = t(chip.entry ? 'session.chip.logged' : 'session.chip.pending', {
    number,
    reps: t('training.repCount', { count: chip.reps }),
    weight: formatLoad(chip.weightKg, loadType),
  });

  return (
    <LongPressable
      aria-label={isRecord ? t('records.recordSet', { set: accessibleName }) : accessibleName}
      longPressLabel={t('session.chip.edit')}
      className="min-h-16 items-center justify-center rounded-chip bg-surface-tertiary py-2"
      {...handlers}
    >
      {isNext && (
        <View className="absolute inset-0 rounded-chip border-2 border-accent bg-accent-soft" />
      )}
      {chip.entry && <FadeIn className="absolute inset-0 rounded-chip bg-foreground" />}
      <Text variant="cardTitle" color={colors.reps}>
        {chip.reps}
      </Text>
      <View className="max-w-full flex-row items-center gap-0.5">
        {chip.entry && <Icon icon={Check} size={11} color="surface" strokeWidth={3} />}
        <Text
          variant="small"
          color={colors.caption}
          className="shrink"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {chip.entry && chip.weightKg > 0
            ? formatWeight(chip.weightKg)
            : t('training.setNumber', { number })}
        </Text>
      </View>
      {isRecord && (
        <FadeIn
          offsetY={6}
          className="absolute -top-1.5 -right-1 size-7 items-center justify-center rounded-full border-2 border-surface bg-accent"
        >
          <Icon icon={Trophy} size={13} color="accent-foreground" strokeWidth={2.5} />
        </FadeIn>
      )}
    </LongPressable>
  );
}
