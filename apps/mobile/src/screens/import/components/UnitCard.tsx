import { Card, SegmentedControl, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { UnitlessSet } from '@/domain/csv/parseCsvFile';
import { UNITS, type Unit } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';

type UnitCardProps = { exampleSet: UnitlessSet; unit: Unit; onChange: (unit: Unit) => void };

export function UnitCard({ exampleSet, unit, onChange }: UnitCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('csv.unit.title')}
      </Text>
      <Text variant="caption" color="muted" className="pb-3">
        {t('csv.unit.message', {
          exercise: exampleSet.exerciseName,
          weight: `${formatNumber(exampleSet.weight)}\u00a0${unit}`,
        })}
      </Text>
      <SegmentedControl
        aria-label={t('csv.unit.title')}
        options={UNITS.map((value) => ({ value, label: value }))}
        value={unit}
        onChange={onChange}
      />
    </Card>
  );
}
