import { Badge, Icon, InverseCard, Pressable, Text, useIsNarrowScreen } from '@trisplit/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RestCountdown } from '@/components/session/RestCountdown';
import { SessionProgressText } from '@/components/session/SessionProgressText';
import { getRestTimer, type RestTimer } from '@/domain/restTimer';
import { useAppState } from '@/hooks/useAppState';
import { useIsRestOver } from '@/hooks/useIsRestOver';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type RestStatusProps = { timer: RestTimer };

function RestStatus({ timer }: RestStatusProps) {
  const { t } = useTranslation();
  const isRestOver = useIsRestOver(timer);
  return isRestOver ? (
    <Badge icon={BellRing} label={t('rest.over')} />
  ) : (
    <RestCountdown timer={timer} variant="cardTitle" />
  );
}

/** The bar above the tabs that leads back to the active session. */
export function ActiveSessionBar() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const session = useAppState((state) => state.activeSession);
  if (!session) return null;

  const day = t(`training.day.${session.day}`);
  const timer = getRestTimer(session);
  return (
    <Pressable
      aria-label={t('session.open', { day })}
      className="px-3 py-2"
      onPress={() => navigation.navigate('Session')}
    >
      <InverseCard className="flex-row items-center gap-2.5 py-2 pr-4 pl-5 [box-shadow:none]">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {isNarrowScreen && timer ? day : t('session.inProgress', { day })}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            <SessionProgressText session={session} />
          </Text>
        </View>
        {timer && <RestStatus timer={timer} />}
        <Icon icon={ChevronUp} color="muted" />
      </InverseCard>
    </Pressable>
  );
}
