import { useDialog } from '@trisplit/ui';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppContext } from '@/application/AppContext';
import { dismissAlertBanner, findBannerPermission } from '@/application/rest/alertBanner';
import {
  isFirstRestPromptDue,
  requestExactAlarms,
  showFirstRestPrompt,
} from '@/application/rest/alertPermissions';
import { useAlertOperation } from './useAlertOperation';
import { useAppState } from './useAppState';

/** Asks for notifications at the first rest on this device, and then offers exact alarms. */
export function useFirstRestPrompts(): void {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const runAlertOperation = useAlertOperation();
  const isPromptDue = useAppState(isFirstRestPromptDue);

  async function showPrompts(context: AppContext) {
    await showFirstRestPrompt(context);
    if (findBannerPermission(context.store.getState()) !== 'exactAlarms') return;
    showDialog({
      title: t('alerts.exactAlarmOffer.title'),
      message: t('alerts.exactAlarmOffer.message'),
      actions: [
        {
          label: t('alerts.banner.exactAlarms.action'),
          variant: 'primary',
          onPress: () => runAlertOperation(requestExactAlarms),
        },
        {
          label: t('alerts.exactAlarmOffer.decline'),
          onPress: () => dismissAlertBanner(context, 'exactAlarms'),
        },
      ],
    });
  }

  const startPrompts = useEffectEvent(() => runAlertOperation(showPrompts));

  useEffect(() => {
    if (isPromptDue) startPrompts();
  }, [isPromptDue]);
}
