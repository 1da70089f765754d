import { Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportSource } from '@/domain/csv/csvFormats';

type SourceAvatarProps = { source: ImportSource };

/** The initial of an app's name. */
export function SourceAvatar({ source }: SourceAvatarProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="size-10 items-center justify-center rounded-full bg-accent-soft">
      <Text variant="subtitle" color="accent-text" allowFontScaling={false}>
        {t(`csv.source.${source}`).charAt(0)}
      </Text>
    </View>
  );
}
