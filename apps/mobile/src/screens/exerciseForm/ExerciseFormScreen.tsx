import { Button, Screen, ScreenContent } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/BackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { AttributeFields } from './components/AttributeFields';
import { DeleteExerciseButton } from './components/DeleteExerciseButton';
import { NameField } from './components/NameField';
import { PhotoField } from './components/PhotoField';
import { useExerciseForm } from './useExerciseForm';

export function ExerciseFormScreen({ route }: RootScreenProps<'ExerciseForm'>) {
  const { t } = useTranslation();
  const form = useExerciseForm(route.params);
  const { draft, changeDraft } = form;
  return (
    <Screen>
      <BackHeader title={t(form.isNew ? 'exerciseForm.createTitle' : 'exerciseForm.editTitle')}>
        <Button
          label={t('common.save')}
          size="medium"
          isBusy={form.isWriting}
          onPress={() => void form.saveExercise()}
        />
      </BackHeader>
      <ScreenContent hasBottomInset>
        <NameField
          // An invalid submit remounts the field, which focuses it and scrolls its error into view.
          key={form.invalidSubmitCount}
          autoFocus={form.initialName === '' || form.invalidSubmitCount > 0}
          value={draft.name}
          error={form.nameError}
          onChangeText={(name) => changeDraft({ name })}
        />
        <PhotoField values={draft} onChange={changeDraft} />
        <AttributeFields values={draft} onChange={changeDraft} />
        {!form.isNew && (
          <DeleteExerciseButton
            exerciseId={draft.id}
            name={form.initialName}
            onDelete={() => void form.deleteExercise()}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
