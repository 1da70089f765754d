import { Button, EmptyState, ScreenContent } from '@trisplit/ui';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/BackHeader';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Shown when the session was deleted from a screen further up the stack. */
export function MissingSession() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <BackHeader title={t('journal.session.missingHeader')} />
      <ScreenContent hasBottomInset className="justify-center">
        <EmptyState
          icon={CalendarX}
          title={t('journal.session.missingTitle')}
          message={t('journal.session.missingMessage')}
        >
          <Button label={t('journal.session.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenContent>
    </>
  );
}
