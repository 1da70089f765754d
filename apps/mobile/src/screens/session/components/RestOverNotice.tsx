import { Icon, IconButton, Text } from '@trisplit/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skipRest } from '@/application/rest/restOperations';
import type { ActiveSession } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { describeNextSet } from '@/i18n/describeNextSet';

type RestOverNoticeProps = { session: ActiveSession };

export function RestOverNotice({ session }: RestOverNoticeProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runOperation = useOperation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="size-11 items-center justify-center rounded-full bg-accent">
        <Icon icon={BellRing} color="accent-foreground" />
      </View>
      <View accessible className="flex-1">
        <Text variant="cardTitle">{t('rest.over')}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {describeNextSet(session, formatter)}
        </Text>
      </View>
      <IconButton
        icon={X}
        variant="translucent"
        aria-label={t('common.dismiss')}
        onPress={() => runOperation(skipRest)}
      />
    </View>
  );
}
