import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { SCHEDULES } from '@/domain/model';
import { useSetting } from '../useSetting';
import { OptionRow } from './OptionRow';

export function ScheduleRow() {
  const { t } = useTranslation();
  const [schedule, saveSchedule] = useSetting('schedule');
  return (
    <OptionRow
      icon={Repeat}
      title={t('training.schedule')}
      sheetCaption={t('settings.schedule.caption')}
      options={SCHEDULES.map((value) => ({
        value,
        label: t(`training.scheduleName.${value}`),
        caption: t(`settings.schedule.cycle.${value}`),
      }))}
      value={schedule}
      onChange={saveSchedule}
    />
  );
}
