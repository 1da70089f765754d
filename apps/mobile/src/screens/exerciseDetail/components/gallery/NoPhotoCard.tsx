import { Button, Card, Text } from '@trisplit/ui';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { Exercise } from '@/domain/model';
import { useEditExercise } from '../../useEditExercise';

type NoPhotoCardProps = { exercise: Exercise };

/** Replaces the gallery of an exercise that has no image. */
export function NoPhotoCard({ exercise }: NoPhotoCardProps) {
  const { t } = useTranslation();
  const editExercise = useEditExercise(exercise);
  return (
    <Card className="flex-row items-center gap-4">
      <ExerciseThumbnail exercise={exercise} size={88} />
      <View className="flex-1 items-start gap-2">
        <Text variant="heading">{t('exerciseDetail.gallery.noPhoto')}</Text>
        {editExercise && (
          <Button
            icon={Camera}
            label={t('exerciseDetail.gallery.addPhoto')}
            variant="secondary"
            size="medium"
            onPress={editExercise}
          />
        )}
      </View>
    </Card>
  );
}
