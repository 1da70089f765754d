import { Banner, Button, Card, Icon, Pressable } from '@trisplit/ui';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ExerciseDraft } from '@/domain/customExercise';
import { useAppContext } from '@/hooks/useAppContext';
import type { PhotoSource } from '@/services/PhotoPicker';

const SOURCES = [
  { source: 'library', icon: ImageIcon },
  { source: 'camera', icon: Camera },
] as const;

type PhotoValues = Pick<ExerciseDraft, 'photoFileName' | 'newPhotoBase64'>;

type PhotoFieldProps = { values: PhotoValues; onChange: (values: PhotoValues) => void };

export function PhotoField({
  values: { photoFileName, newPhotoBase64 },
  onChange,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photoPicker, photoStore, logError } = useAppContext().services;
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<'permissionDenied' | 'unreadable' | null>(null);
  const uri = newPhotoBase64
    ? `data:image/jpeg;base64,${newPhotoBase64}`
    : photoFileName && photoStore.getUri(photoFileName);

  async function pickPhoto(source: PhotoSource) {
    if (pendingSource) return;
    Keyboard.dismiss();
    setFailure(null);
    setPendingSource(source);
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked')
        onChange({ photoFileName: null, newPhotoBase64: result.base64 });
      if (result.status === 'permissionDenied') setFailure('permissionDenied');
    } catch (error) {
      logError(error);
      setFailure('unreadable');
    }
    setPendingSource(null);
  }

  const settingsAction = {
    label: t('exerciseForm.photo.openSettings'),
    onPress: () => void photoPicker.openPermissionSettings().catch(logError),
  };

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="size-24 items-center justify-center overflow-hidden rounded-thumbnail bg-surface-tertiary">
          {uri ? (
            <>
              <Image
                source={uri}
                accessible
                accessibilityLabel={t('exerciseForm.photo.label')}
                cachePolicy="none"
                contentFit="cover"
                style={StyleSheet.absoluteFill}
              />
              <Pressable
                aria-label={t('exerciseForm.photo.remove')}
                className="absolute top-0 right-0 size-11 items-end p-1.5"
                onPress={() => onChange({ photoFileName: null, newPhotoBase64: null })}
              >
                <View className="size-6 items-center justify-center rounded-full bg-foreground">
                  <Icon icon={X} size={14} color="surface" strokeWidth={3} />
                </View>
              </Pressable>
            </>
          ) : (
            <Icon icon={ImageIcon} size={34} color="muted" strokeWidth={1.5} />
          )}
        </View>
        <View className="flex-1 gap-2">
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`exerciseForm.photo.${source}`)}
              icon={icon}
              variant="secondary"
              size="medium"
              className="px-2"
              isBusy={source === pendingSource}
              onPress={() => void pickPhoto(source)}
            />
          ))}
        </View>
      </View>
      {failure && (
        <Banner
          isError
          icon={CircleAlert}
          title={t(`exerciseForm.photo.${failure}.title`)}
          message={t(`exerciseForm.photo.${failure}.message`)}
          action={failure === 'permissionDenied' ? settingsAction : undefined}
        />
      )}
    </Card>
  );
}
