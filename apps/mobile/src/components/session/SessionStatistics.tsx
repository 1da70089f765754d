import { Statistic } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Session } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { formatMinutes } from '@/i18n/formatText';

type SessionStatisticsProps = {
  session: Session;
  /** The change from the previous session of the same day, shown in the volume's caption. */
  volumeChangePercent?: number | null;
};

/** The duration, set count and volume of a finished session. */
export function SessionStatistics({ session, volumeChangePercent = null }: SessionStatisticsProps) {
  const { t } = useTranslation();
  const { unit, formatNumber, formatWeightValue } = useFormatter();
  const { durationSec, workingSetCount, volumeKg } = session;
  const duration =
    durationSec === null
      ? { value: t('common.noValue') }
      : { value: formatMinutes(durationSec), unit: t('training.minuteUnit') };

  function describeVolume(): string {
    if (volumeChangePercent === null) return t('summary.volume');
    if (volumeChangePercent === 0) return t('summary.volumeUnchanged');
    const percent = formatNumber(Math.abs(volumeChangePercent));
    return t(volumeChangePercent > 0 ? 'summary.volumeUp' : 'summary.volumeDown', { percent });
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      <Statistic {...duration} caption={t('summary.duration')} />
      <Statistic
        value={formatNumber(workingSetCount)}
        caption={t('summary.sets', { count: workingSetCount })}
      />
      <Statistic value={formatWeightValue(volumeKg)} unit={unit} caption={describeVolume()} />
    </View>
  );
}
