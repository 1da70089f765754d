import { Button } from '@trisplit/ui';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/fields/NumberField';
import { REST_SEC_RANGE } from '@/domain/limits';
import type { RestMode } from '@/domain/model';
import { REST_ADJUSTMENT_SEC } from '@/domain/restTimer';
import { useNumberField } from '@/hooks/useNumberField';
import { formatClock } from '@/i18n/formatText';
import { useSetting } from '../useSetting';
import { PresetChips } from './PresetChips';
import { SheetRow } from './SheetRow';

const ICONS = { hypertrophy: Timer, power: Zap };
const SETTING_KEYS = { hypertrophy: 'restHypertrophySec', power: 'restPowerSec' } as const;
const PRESETS_SEC = { hypertrophy: [45, 60, 90, 120], power: [120, 180, 240, 300] };
const DURATION_RULE = { ...REST_SEC_RANGE, isInteger: true };

type RestDurationFormProps = {
  initialDurationSec: number;
  presetsSec: number[];
  onSave: (durationSec: number) => void;
};

function RestDurationForm({ initialDurationSec, presetsSec, onSave }: RestDurationFormProps) {
  const { t } = useTranslation();
  const field = useNumberField(initialDurationSec, DURATION_RULE, t('settings.rest.unit'));
  const clock = field.value === null ? t('common.noValue') : formatClock(field.value);

  function saveDuration() {
    const durationSec = field.validateValue();
    if (durationSec !== null) onSave(durationSec);
  }

  return (
    <>
      <NumberField
        label={t('settings.rest.field')}
        hint={t('settings.rest.hint', { clock })}
        field={field}
        step={{
          value: REST_ADJUSTMENT_SEC,
          label: t('settings.rest.step', { count: REST_ADJUSTMENT_SEC }),
        }}
        onSubmitEditing={saveDuration}
      />
      <PresetChips field={field} values={presetsSec} formatLabel={formatClock} />
      <Button label={t('common.save')} onPress={saveDuration} />
    </>
  );
}

type RestDurationRowProps = { restMode: RestMode };

export function RestDurationRow({ restMode }: RestDurationRowProps) {
  const { t } = useTranslation();
  const [durationSec, saveDurationSec] = useSetting(SETTING_KEYS[restMode]);
  return (
    <SheetRow
      icon={ICONS[restMode]}
      title={t(`settings.rest.title.${restMode}`)}
      value={formatClock(durationSec)}
      sheetCaption={t(`settings.rest.caption.${restMode}`)}
      renderForm={(closeSheet) => (
        <RestDurationForm
          initialDurationSec={durationSec}
          presetsSec={PRESETS_SEC[restMode]}
          onSave={(newDurationSec) => saveDurationSec(newDurationSec) && closeSheet()}
        />
      )}
    />
  );
}
