import { BusyState, Button, Icon, Text, useThemeColor } from '@trisplit/ui';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FullScreenButton } from './FullScreenButton';
import { useRemoteImage } from './useRemoteImage';

/** A page has a fixed height, which limits the size of its text. */
const MAX_FONT_SCALE = 1.3;

type DrawingPlaceholderProps = { onRetry: () => void };

function DrawingPlaceholder({ onRetry }: DrawingPlaceholderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-3 px-4">
      <Icon icon={ImageOff} size={32} color="muted" strokeWidth={1.5} />
      <View accessible role="alert" className="gap-0.5">
        <Text variant="heading" className="text-center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('exerciseDetail.gallery.failedTitle')}
        </Text>
        <Text
          variant="caption"
          color="muted"
          className="text-center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('exerciseDetail.gallery.failedMessage')}
        </Text>
      </View>
      <Button
        label={t('exerciseDetail.gallery.retry')}
        variant="secondary"
        size="medium"
        className="px-6"
        onPress={onRetry}
      />
    </View>
  );
}

type DrawingPageProps = {
  exerciseName: string;
  url: string;
  pose: 'start' | 'finish';
  isCurrent: boolean;
};

/** A remote drawing, requested when its page first becomes current. */
export function DrawingPage({ exerciseName, url, pose, isCurrent }: DrawingPageProps) {
  const { t } = useTranslation();
  const tintColor = useThemeColor('foreground');
  const { image, retryLoad } = useRemoteImage(url, isCurrent);

  if (image.status === 'failed') return <DrawingPlaceholder onRetry={retryLoad} />;
  if (image.status === 'pending') {
    return (
      isCurrent && (
        <BusyState title={t('exerciseDetail.gallery.loading')} className="flex-1 justify-center" />
      )
    );
  }

  const source = { uri: image.uri };
  const caption = t(`exerciseDetail.gallery.${pose}`);
  const credit = t('exerciseDetail.gallery.credit');
  return (
    <View className="flex-1 px-4 pt-3.5 pb-3">
      <Text aria-hidden variant="section" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </Text>
      <View className="flex-1">
        <Image
          accessible
          accessibilityLabel={caption}
          source={source}
          tintColor={tintColor}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text variant="small" color="muted" className="pr-12">
        {credit}
      </Text>
      <FullScreenButton title={exerciseName} images={[{ source, caption }]} credit={credit} />
    </View>
  );
}
