import { Button, Card, EmptyState, ScreenContent } from '@trisplit/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Day } from '@/domain/model';
import { ResetDayButton } from './ResetDayButton';

type EmptyDayProps = { day: Day; onAddExercise: () => void };

export function EmptyDay({ day, onAddExercise }: EmptyDayProps) {
  const { t } = useTranslation();
  return (
    <ScreenContent className="gap-1 pb-0">
      <Card>
        <EmptyState
          icon={Dumbbell}
          title={t('program.empty.title', { day: t(`training.day.${day}`) })}
          message={t('program.empty.message')}
        >
          <Button label={t('program.empty.action')} icon={Plus} onPress={onAddExercise} />
        </EmptyState>
      </Card>
      <ResetDayButton day={day} />
    </ScreenContent>
  );
}
