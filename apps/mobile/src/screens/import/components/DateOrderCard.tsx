import { Card, OptionList, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { DATE_ORDERS, type AmbiguousDate, type DateOrder } from '@/domain/csv/parseDates';
import { useFormatter } from '@/hooks/useFormatter';

type DateOrderCardProps = {
  date: AmbiguousDate;
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder | null) => void;
};

export function DateOrderCard({ date, dateOrder, onChange }: DateOrderCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const options = DATE_ORDERS.map((value) => ({
    value,
    label: formatDate(date[value], 'withYear'),
    caption: t(`csv.dateOrder.${value}`),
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
