import { ListCard, ListRow, Section, useToast, type ListRowProps } from '@trisplit/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/application/AppContext';
import {
  changeNotificationPermission,
  requestExactAlarms,
} from '@/application/rest/alertPermissions';
import { sendTestAlert, TEST_ALERT_DELAY_SEC } from '@/application/rest/sendTestAlert';
import { useAlertOperation } from '@/hooks/useAlertOperation';
import { useAppState } from '@/hooks/useAppState';
import type { AlertPermissionName } from '@/services/RestNotifier';

type PermissionRowProps = Pick<ListRowProps, 'icon' | 'onPress'> & {
  name: AlertPermissionName;
  isGranted: boolean;
};

function PermissionRow({ name, isGranted, ...props }: PermissionRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`settings.permission.${name}`)}
      caption={t(isGranted ? `settings.permission.${name}On` : `settings.permission.${name}Off`)}
      value={t(isGranted ? 'settings.permission.on' : 'settings.permission.off')}
      {...props}
    />
  );
}

export function RestAlertsSection() {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAlertOperation = useAlertOperation();
  const permissions = useAppState((state) => state.alertPermissions);
  const hasExactAlarms = permissions?.exactAlarms === 'granted';

  async function startTestAlert(context: AppContext) {
    const outcome = await sendTestAlert(context);
    showToast({
      message: t(`alerts.test.${outcome}`, { seconds: TEST_ALERT_DELAY_SEC }),
      isError: outcome === 'inAppOnly',
    });
  }

  return (
    <Section title={t('settings.section.alerts')}>
      <ListCard>
        {permissions && (
          <PermissionRow
            name="notifications"
            icon={Bell}
            isGranted={permissions.notifications === 'granted'}
            onPress={() => runAlertOperation(changeNotificationPermission)}
          />
        )}
        {permissions && permissions.exactAlarms !== 'notRequired' && (
          <PermissionRow
            name="exactAlarms"
            icon={AlarmClock}
            isGranted={hasExactAlarms}
            onPress={hasExactAlarms ? undefined : () => runAlertOperation(requestExactAlarms)}
          />
        )}
        <ListRow
          icon={BellRing}
          title={t('settings.sendTestAlert')}
          trailing={null}
          onPress={() => runAlertOperation(startTestAlert)}
        />
      </ListCard>
    </Section>
  );
}
