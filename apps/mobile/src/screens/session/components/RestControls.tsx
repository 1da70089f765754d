import { Button, SegmentedControl, Text, useIsNarrowScreen } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { adjustRest, changeRestMode, skipRest } from '@/application/rest/restOperations';
import { RestCountdown, RestProgressBar } from '@/components/session/RestCountdown';
import { findExerciseOfSet } from '@/domain/activeExercise';
import { REST_MODES, type ActiveSession } from '@/domain/model';
import { getRestDurationSec, REST_ADJUSTMENT_SEC, type RestTimer } from '@/domain/restTimer';
import { useAppState } from '@/hooks/useAppState';
import { useOperation } from '@/hooks/useOperation';
import { formatClock } from '@/i18n/formatText';

const ADJUSTMENTS = [
  { nameKey: 'rest.shorten', label: `−${REST_ADJUSTMENT_SEC}`, deltaSec: -REST_ADJUSTMENT_SEC },
  { nameKey: 'rest.extend', label: `+${REST_ADJUSTMENT_SEC}`, deltaSec: REST_ADJUSTMENT_SEC },
] as const;

type RestControlsProps = { session: ActiveSession; timer: RestTimer };

export function RestControls({ session, timer }: RestControlsProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const isNarrowScreen = useIsNarrowScreen();
  const settings = useAppState((state) => state.settings);
  const restMode = findExerciseOfSet(session, timer.setEntryId)?.restMode ?? 'hypertrophy';
  const modeOptions = REST_MODES.map((value) => ({
    value,
    label: `${t(`training.restMode.${value}`)} ${formatClock(getRestDurationSec(value, settings))}`,
  }));

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <RestCountdown timer={timer} variant="title" />
          {!isNarrowScreen && (
            <Text variant="section" color="muted">
              {t('rest.label')}
            </Text>
          )}
        </View>
        {ADJUSTMENTS.map(({ nameKey, label, deltaSec }) => (
          <Button
            key={nameKey}
            aria-label={t(nameKey, { count: REST_ADJUSTMENT_SEC })}
            label={label}
            variant="translucent"
            size="medium"
            className="px-1.5"
            onPress={() => runOperation(adjustRest, deltaSec)}
          />
        ))}
        <Button label={t('rest.skip')} size="medium" onPress={() => runOperation(skipRest)} />
      </View>
      <RestProgressBar timer={timer} />
      <SegmentedControl
        aria-label={t('rest.mode')}
        className="bg-surface-tertiary"
        options={modeOptions}
        value={restMode}
        onChange={(mode) => runOperation(changeRestMode, mode)}
      />
    </>
  );
}
