import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppContext } from '@/hooks/useAppContext';
import { FullScreenButton } from './FullScreenButton';

type PhotoPageProps = { exerciseName: string; fileName: string };

export function PhotoPage({ exerciseName, fileName }: PhotoPageProps) {
  const { t } = useTranslation();
  const { photoStore } = useAppContext().services;
  const source = { uri: photoStore.getUri(fileName) };
  const caption = t('exerciseDetail.gallery.photo');
  return (
    <>
      <Image
        accessible
        accessibilityLabel={caption}
        source={source}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <FullScreenButton title={exerciseName} images={[{ source, caption }]} />
    </>
  );
}
