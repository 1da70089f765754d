import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/BackHeader';
import { getLocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { EditSessionMenu } from './EditSessionMenu';

type SessionDetailHeaderProps = { session: Session; onDelete: () => void };

export function SessionDetailHeader({ session, onDelete }: SessionDetailHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { day, localDate, startedAt } = session;
  const date = formatDate(localDate, 'mediumWithYear');
  // In another time zone `startedAt` can fall on another date, and its time would then mislead.
  const isTimeOnDate = getLocalDate(startedAt) === localDate;
  return (
    <BackHeader
      title={t(`training.day.${day}`)}
      caption={isTimeOnDate ? `${date} · ${formatTime(startedAt)}` : date}
    >
      <EditSessionMenu session={session} onDelete={onDelete} />
    </BackHeader>
  );
}
