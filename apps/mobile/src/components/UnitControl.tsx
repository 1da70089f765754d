import { SegmentedControl } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '@/application/changeSettings';
import { UNITS } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useOperation } from '@/hooks/useOperation';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

type UnitControlProps = { className: string };

/** Shows and saves the display unit. */
export function UnitControl({ className }: UnitControlProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const currentUnit = useAppState((state) => state.settings.unit);
  return (
    <SegmentedControl
      aria-label={t('training.unit')}
      className={className}
      options={UNIT_OPTIONS}
      value={currentUnit}
      onChange={(unit) => runOperation(changeSettings, { unit })}
    />
  );
}
