import { IconButton, ScreenHeader, type ScreenHeaderProps } from '@trisplit/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** The header of a pushed screen. */
export function BackHeader(props: Omit<ScreenHeaderProps, 'leading'>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScreenHeader
      leading={
        <IconButton
          icon={ChevronLeft}
          variant="surface"
          aria-label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      }
      {...props}
    />
  );
}
