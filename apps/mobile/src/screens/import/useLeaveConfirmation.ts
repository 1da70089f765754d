import { usePreventRemove } from '@react-navigation/native';
import { useDialog } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Back call `onBack` in place of closing the screen, after a confirmation if `hasChoices`. */
export function useLeaveConfirmation(hasChoices: boolean, onBack: () => void): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showDialog = useDialog();

  usePreventRemove(true, ({ data: { action } }) => {
    const leavePreview = () =>
      BACK_ACTION_TYPES.includes(action.type) ? onBack() : navigation.dispatch(action);
    if (!hasChoices) {
      leavePreview();
      return;
    }
    showDialog({
      title: t('csv.preview.leaveTitle'),
      message: t('csv.preview.leaveMessage'),
      actions: [
        { label: t('csv.preview.leave'), variant: 'danger', onPress: leavePreview },
        { label: t('csv.preview.stay') },
      ],
    });
  });
}
