import { SegmentedControl } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { DAYS, type Day } from '@/domain/model';

type DayControlProps = { day: Day; optionRole?: 'radio' | 'tab'; onChange: (day: Day) => void };

/** A choice between Push, Pull and Legs. */
export function DayControl({ day, ...props }: DayControlProps) {
  const { t } = useTranslation();
  const options = DAYS.map((value) => ({ value, label: t(`training.day.${value}`) }));
  return (
    <SegmentedControl
      aria-label={t('training.dayLabel')}
      options={options}
      value={day}
      {...props}
    />
  );
}
