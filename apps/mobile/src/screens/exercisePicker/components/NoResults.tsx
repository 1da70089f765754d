import { Button, EmptyState } from '@trisplit/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

type NoResultsProps = { hasFilters: boolean; canCreate: boolean; onClearFilters: () => void };

export function NoResults({ hasFilters, canCreate, onClearFilters }: NoResultsProps) {
  const { t } = useTranslation();
  const queryMessage = t(
    canCreate ? 'exercisePicker.empty.createMessage' : 'exercisePicker.empty.searchMessage',
  );
  return (
    <EmptyState
      icon={SearchX}
      title={t('exercisePicker.empty.title')}
      message={hasFilters ? t('exercisePicker.empty.filterMessage') : queryMessage}
      className="px-8"
    >
      {hasFilters && (
        <Button
          label={t('exercisePicker.filter.clear')}
          variant="surface"
          size="medium"
          onPress={onClearFilters}
        />
      )}
    </EmptyState>
  );
}
