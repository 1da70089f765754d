import { Button, Text, useIsNarrowScreen } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { adjustRest, changeRestMode, skipRest } from '@/application/rest/restOperations';
import { RestModeControl } from '@/components/RestModeControl';
import { RestCountdown, RestProgressBar } from '@/components/session/RestCountdown';
import { findExerciseOfSet } from '@/domain/activeExercise';
import type { ActiveSession } from '@/domain/model';
import { REST_ADJUSTMENT_SEC, type RestTimer } from '@/domain/restTimer';
import { useOperation } from '@/hooks/useOperation';

const ADJUSTMENTS = [
  { nameKey: 'rest.shorten', label: `−${REST_ADJUSTMENT_SEC}`, deltaSec: -REST_ADJUSTMENT_SEC },
  { nameKey: 'rest.extend', label: `+${REST_ADJUSTMENT_SEC}`, deltaSec: REST_ADJUSTMENT_SEC },
] as const;

type RestControlsProps = { session: ActiveSession; timer: RestTimer };

export function RestControls({ session, timer }: RestControlsProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const isNarrowScreen = useIsNarrowScreen();
  const restMode = findExerciseOfSet(session, timer.setEntryId)?.restMode ?? 'hypertrophy';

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
      <RestModeControl
        className="bg-surface-tertiary"
        value={restMode}
        onChange={(mode) => runOperation(changeRestMode, mode)}
      />
    </>
  );
}
