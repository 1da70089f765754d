import { Icon } from '@trisplit/ui';
import { Image } from 'expo-image';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { StyleSheet, View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import type { Exercise } from '@/domain/model';
import { useAppContext } from '@/hooks/useAppContext';
import { DEMO_ASSETS } from './demoAssets';

type ExerciseThumbnailProps = {
  exercise: Pick<Exercise, 'slug' | 'photoFileName'> | undefined;
  size?: number;
  /** Set it to false to draw a demo still without its tile. */
  hasBackground?: boolean;
};

/** A decorative photo or demo still of the exercise, or a placeholder when it has none. */
export function ExerciseThumbnail({
  exercise,
  size = 56,
  hasBackground = true,
}: ExerciseThumbnailProps) {
  const still = exercise?.slug ? DEMO_ASSETS[exercise.slug]?.still : undefined;
  const { photoStore } = useAppContext().services;
  const source = exercise?.photoFileName ? photoStore.getUri(exercise.photoFileName) : still;
  return (
    <View
      aria-hidden
      className={twJoin(
        'items-center justify-center overflow-hidden rounded-thumbnail',
        hasBackground && 'bg-surface-tertiary',
      )}
      style={{ width: size, height: size }}
    >
      {source === undefined ? (
        <Icon icon={Dumbbell} size={size * 0.44} color="muted" strokeWidth={1.5} />
      ) : (
        <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
