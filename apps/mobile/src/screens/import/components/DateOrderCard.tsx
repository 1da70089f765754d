import { Card, OptionList, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { AmbiguousDate } from '@/domain/csv/detectDateOrder';
import type { DateOrder } from '@/domain/csv/parseDates';
import { useFormatter } from '@/hooks/useFormatter';

type DateOrderCardProps = {
  date: AmbiguousDate;
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder | null) => void;
};

export function DateOrderCard({ date, dateOrder, onChange }: DateOrderCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const options = date.options.map((option) => ({
    value: option.dateOrder,
    label: formatDate(option.localDate, 'withYear'),
    caption: t(`csv.dateOrder.${option.dateOrder}`),
  }));
  return (
    <Card className="pb-0.5">
      <Text role="heading" variant="heading">
        {t('csv.dateOrder.title', { text: date.text })}
      </Text>
      <Text variant="caption" color="muted" className="pb-1">
        {t('csv.dateOrder.message')}
      </Text>
      <OptionList options={options} value={dateOrder} onChange={onChange} />
    </Card>
  );
}
