import { Banner } from '@trisplit/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { dismissAlertBanner, findBannerPermission } from '@/application/rest/alertBanner';
import { openSystemSettings, requestExactAlarms } from '@/application/rest/alertPermissions';
import { useAlertOperation } from '@/hooks/useAlertOperation';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';

const BANNERS = {
  notifications: { icon: BellOff, operation: openSystemSettings },
  exactAlarms: { icon: AlarmClock, operation: requestExactAlarms },
};

/** Explains a missing permission of the rest notification, and leads to its system setting. */
export function RestAlertBanner() {
  const { t } = useTranslation();
  const context = useAppContext();
  const runAlertOperation = useAlertOperation();
  const permissionName = useAppState(findBannerPermission);
  if (!permissionName) return null;

  const { icon, operation } = BANNERS[permissionName];
  return (
    <Banner
      icon={icon}
      title={t(`alerts.banner.${permissionName}.title`)}
      message={t(`alerts.banner.${permissionName}.message`)}
      action={{
        label: t(`alerts.banner.${permissionName}.action`),
        onPress: () => runAlertOperation(operation),
      }}
      dismissAction={{
        label: t('alerts.banner.dismiss'),
        onPress: () => dismissAlertBanner(context, permissionName),
      }}
    />
  );
}
