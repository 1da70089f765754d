import { Button, useDialog, useToast } from '@trisplit/ui';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { resetDay } from '@/application/program/dayOperations';
import type { Day } from '@/domain/model';
import { useOperation } from '@/hooks/useOperation';

type ResetDayButtonProps = { day: Day };

export function ResetDayButton({ day }: ResetDayButtonProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const showDialog = useDialog();
  const showToast = useToast();
  const names = { day: t(`training.day.${day}`) };

  function applyReset() {
    if (runOperation(resetDay, day)) showToast({ message: t('program.reset.done', names) });
  }

  function confirmReset() {
    showDialog({
      title: t('program.reset.title', names),
      message: t('program.reset.message'),
      actions: [
        { label: t('program.reset.confirm', names), variant: 'danger', onPress: applyReset },
        { label: t('common.cancel') },
      ],
    });
  }

  return (
    <Button
      label={t('program.reset.button')}
      icon={RotateCcw}
      variant="ghost"
      size="medium"
      className="mt-2 mb-8 self-center"
      onPress={confirmReset}
    />
  );
}
