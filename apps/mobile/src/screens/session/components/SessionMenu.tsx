import { IconButton, MenuSheet, type MenuItem } from '@trisplit/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addPendingSet } from '@/application/session/setOperations';
import type { ActiveExercise } from '@/domain/model';
import { useOperation } from '@/hooks/useOperation';

type SessionMenuProps = { expandedExercise: ActiveExercise | undefined; onDiscard: () => void };

export function SessionMenu({ expandedExercise, onDiscard }: SessionMenuProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const [isOpen, setIsOpen] = useState(false);

  const exerciseItems: MenuItem[] = expandedExercise
    ? [
        {
          icon: Plus,
          title: t('session.addSet'),
          caption: t('session.addSetCaption', { exercise: expandedExercise.exercise.name }),
          onPress: () => runOperation(addPendingSet, expandedExercise.id),
        },
      ]
    : [];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="surface"
        aria-label={t('session.options')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t('session.options')}
        items={[
          ...exerciseItems,
          {
            icon: Trash,
            title: t('session.discard.button'),
            isDestructive: true,
            onPress: onDiscard,
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
