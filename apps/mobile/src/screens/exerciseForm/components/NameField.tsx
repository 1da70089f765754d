import { Card, TextField } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import type { NameError } from '@/domain/customExercise';
import { NAME_LENGTH_RANGE } from '@/domain/limits';

type NameFieldProps = {
  value: string;
  error: NameError | undefined;
  autoFocus: boolean;
  onChangeText: (name: string) => void;
};

export function NameField({ error, ...props }: NameFieldProps) {
  const { t } = useTranslation();

  function describeError(nameError: NameError): string {
    switch (nameError.kind) {
      case 'blank':
        return t('exerciseForm.name.blank');
      case 'tooLong':
        return t('exerciseForm.name.tooLong', { ...nameError, max: NAME_LENGTH_RANGE.max });
      case 'duplicate':
        return t('exerciseForm.name.duplicate', nameError);
    }
  }

  return (
    <Card>
      <TextField
        label={t('exerciseForm.name.label')}
        placeholder={t('exerciseForm.name.placeholder')}
        hint={t('exerciseForm.name.hint')}
        errorMessage={error && describeError(error)}
        autoCapitalize="words"
        enterKeyHint="done"
        {...props}
      />
    </Card>
  );
}
