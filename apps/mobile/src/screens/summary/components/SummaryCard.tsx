import { FadeIn, Icon, InverseCard, Separator, Text } from '@trisplit/ui';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { SessionStatistics } from '@/components/session/SessionStatistics';
import { findPreviousSession } from '@/data/sessions';
import type { Session } from '@/domain/model';
import { calculateVolumeChangePercent } from '@/domain/totals';
import { useFormatter } from '@/hooks/useFormatter';
import { useQuery } from '@/hooks/useQuery';

type SummaryCardProps = { session: Session };

export function SummaryCard({ session }: SummaryCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const previousVolumeKg = useQuery(findPreviousSession, session.id)?.volumeKg ?? 0;
  const { day, localDate, startedAt, finishedAt, volumeKg } = session;
  return (
    <InverseCard>
      <FadeIn
        offsetY={12}
        className="size-[52px] items-center justify-center rounded-full bg-accent"
      >
        <Icon icon={Check} size={26} color="accent-foreground" strokeWidth={3} />
      </FadeIn>
      <Text role="heading" variant="title" className="pt-4">
        {t('summary.title', { day: t(`training.day.${day}`) })}
      </Text>
      <Text variant="caption" color="muted">
        {`${formatDate(localDate, 'long')} · ${formatTime(startedAt)}–${formatTime(finishedAt ?? startedAt)}`}
      </Text>
      <Separator className="my-4" />
      <SessionStatistics
        session={session}
        volumeChangePercent={calculateVolumeChangePercent(volumeKg, previousVolumeKg)}
      />
    </InverseCard>
  );
}
