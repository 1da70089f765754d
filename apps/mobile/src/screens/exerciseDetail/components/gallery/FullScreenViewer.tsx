import { IconButton, ScreenHeader, Text, useThemeColor } from '@trisplit/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppContext } from '@/hooks/useAppContext';
import type { ImageSource } from '@/services/ImageViewer';

export type FullScreenViewerProps = {
  title: string;
  images: { source: ImageSource; caption: string }[];
  credit?: string;
  onClose: () => void;
};

export function FullScreenViewer({ title, images, credit, onClose }: FullScreenViewerProps) {
  const { t } = useTranslation();
  const { ImageViewer } = useAppContext().services;
  const backgroundColor = useThemeColor('surface');
  const paddingTop = useSafeAreaInsets().top;
  const imageCount = images.length;
  const captions = images.map(({ caption }, index) =>
    imageCount > 1
      ? t('exerciseDetail.gallery.imageNumber', { caption, number: index + 1, imageCount })
      : caption,
  );

  return (
    <ImageViewer
      sources={images.map(({ source }) => source)}
      backgroundColor={backgroundColor}
      onClose={onClose}
      renderHeader={(imageIndex) => (
        <View style={{ paddingTop }}>
          <StatusBar barStyle="light-content" />
          <ScreenHeader
            title={title}
            caption={captions[imageIndex]}
            leading={
              <IconButton
                icon={X}
                variant="translucent"
                aria-label={t('common.close')}
                onPress={onClose}
              />
            }
          />
          {credit !== undefined && (
            <Text variant="caption" color="muted" className="px-5">
              {credit}
            </Text>
          )}
        </View>
      )}
    />
  );
}
