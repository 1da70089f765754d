import { SegmentedControl } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { REST_MODES, type RestMode } from '@/domain/model';
import { getRestDurationSec } from '@/domain/restTimer';
import { useAppState } from '@/hooks/useAppState';
import { formatClock } from '@/i18n/formatText';

type RestModeControlProps = {
  value: RestMode;
  onChange: (restMode: RestMode) => void;
  className?: string;
};

/** The choice between the rest modes, each with its duration. */
export function RestModeControl(props: RestModeControlProps) {
  const { t } = useTranslation();
  const settings = useAppState((state) => state.settings);
  const options = REST_MODES.map((value) => ({
    value,
    label: `${t(`training.restMode.${value}`)} ${formatClock(getRestDurationSec(value, settings))}`,
  }));
  return <SegmentedControl aria-label={t('rest.mode')} options={options} {...props} />;
}
