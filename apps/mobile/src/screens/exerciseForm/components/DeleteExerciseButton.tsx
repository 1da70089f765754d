import { Button, useDialog } from '@trisplit/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { countExerciseSets } from '@/data/exercises';
import { useAppContext } from '@/hooks/useAppContext';

type DeleteExerciseButtonProps = { exerciseId: string; name: string; onDelete: () => void };

export function DeleteExerciseButton({ exerciseId, name, onDelete }: DeleteExerciseButtonProps) {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const showDialog = useDialog();

  function confirmDeletion() {
    showDialog({
      title: t('exerciseForm.delete.title', { name }),
      message: t('exerciseForm.delete.message', { count: countExerciseSets(database, exerciseId) }),
      actions: [
        { label: t('common.delete'), variant: 'danger', onPress: onDelete },
        { label: t('common.cancel') },
      ],
    });
  }

  return (
    <Button
      label={t('exerciseForm.delete.button')}
      icon={Trash}
      variant="danger"
      className="mt-2"
      onPress={confirmDeletion}
    />
  );
}
