import { usePreventRemove } from '@react-navigation/native';
import { useDialog } from '@trisplit/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/**
 * Asks before the screen closes while `isDirty` is true. Returns the function that pops
 * `screenCount` screens without asking.
 */
export function useDiscardConfirmation(isDirty: boolean): (screenCount: number) => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showDialog = useDialog();
  const isConfirmedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const closeScreen = () => navigation.dispatch(data.action);
    if (isConfirmedRef.current) {
      closeScreen();
      return;
    }
    showDialog({
      title: t('exerciseForm.discard.title'),
      message: t('exerciseForm.discard.message'),
      actions: [
        { label: t('exerciseForm.discard.confirm'), variant: 'danger', onPress: closeScreen },
        { label: t('exerciseForm.discard.keepEditing') },
      ],
    });
  });

  return function popScreens(screenCount) {
    isConfirmedRef.current = true;
    navigation.pop(screenCount);
  };
}
