import type { NavigationContainerRef } from '@react-navigation/native';
import { useIsModalOpen, useToast } from '@trisplit/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { watchRestDeadline } from '@/application/rest/watchRestDeadline';
import { TABS } from '@/components/tabs';
import { useAppContext } from '@/hooks/useAppContext';
import type { RootStackParamList } from './routes';

const ROUTES_WITH_REST_BAR = ['Session', ...TABS.map(({ name }) => name)];

type RestAlertsProps = { navigation: NavigationContainerRef<RootStackParamList> };

/** Plays the in-app rest alert on any screen, and opens Session when the notification is tapped. */
export function RestAlerts({ navigation }: RestAlertsProps) {
  const context = useAppContext();
  const { store, services } = context;
  const isModalOpen = useIsModalOpen();
  const showToast = useToast();
  const { t } = useTranslation();

  function openSession() {
    // On a cold start the navigator's initial state opens the active session.
    if (navigation.isReady() && store.getState().activeSession) {
      navigation.navigate('Session', undefined, { pop: true });
    }
  }

  const handleNotificationTap = useEffectEvent(openSession);

  const playInAppAlert = useEffectEvent(() => {
    if (store.getState().settings.vibrate) services.haptics.playRestAlert();

    const message = t('rest.over');
    const routeName = navigation.getCurrentRoute()?.name;
    if (routeName && ROUTES_WITH_REST_BAR.includes(routeName) && !isModalOpen) {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast({
        message,
        icon: BellRing,
        action: { label: t('rest.openSession'), onPress: openSession },
      });
    }
  });

  useEffect(() => services.restNotifier.subscribeToTap(() => handleNotificationTap()), [services]);

  useEffect(() => watchRestDeadline(context, () => playInAppAlert()), [context]);

  return null;
}
