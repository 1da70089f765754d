import { Button } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/fields/NumberField';
import { DURATION_SEC_RANGE } from '@/domain/limits';
import { useNumberField } from '@/hooks/useNumberField';
import { formatDuration } from '@/i18n/formatText';

const SECONDS_PER_MINUTE = 60;
const DEFAULT_DURATION_SEC = 3600;
const STEP_MINUTES = 5;
const MINUTES_RULE = {
  min: DURATION_SEC_RANGE.min / SECONDS_PER_MINUTE,
  max: DURATION_SEC_RANGE.max / SECONDS_PER_MINUTE,
  isInteger: true,
};

type DurationFormProps = {
  initialDurationSec: number | null;
  onSave: (durationSec: number) => void;
};

/** The content of a sheet that edits a duration in minutes. An unchanged field keeps its seconds. */
export function DurationForm({ initialDurationSec, onSave }: DurationFormProps) {
  const { t } = useTranslation();
  const durationSec = initialDurationSec ?? DEFAULT_DURATION_SEC;
  const initialMinutes = Math.round(durationSec / SECONDS_PER_MINUTE);
  const field = useNumberField(initialMinutes, MINUTES_RULE, t('training.minuteUnit'));

  function saveDuration() {
    const minutes = field.validateValue();
    if (minutes === null) return;
    onSave(minutes === initialMinutes ? durationSec : minutes * SECONDS_PER_MINUTE);
  }

  return (
    <>
      <NumberField
        label={t('summary.duration')}
        field={field}
        step={{ value: STEP_MINUTES, label: formatDuration(STEP_MINUTES * SECONDS_PER_MINUTE) }}
        onSubmitEditing={saveDuration}
      />
      <Button label={t('common.save')} onPress={saveDuration} />
    </>
  );
}
