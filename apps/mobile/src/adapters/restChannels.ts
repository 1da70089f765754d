import {
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import type { RestNotification } from '@/services/RestNotifier';
import { REST_VIBRATION_PATTERN_MS } from './haptics';

/** Android freezes a channel's behaviour at creation, so changing it needs a new version. */
const CHANNEL_VERSION = 1;

type Signals = Pick<RestNotification, 'vibrate' | 'light'>;

const SIGNAL_COMBINATIONS: Signals[] = [
  { vibrate: true, light: true },
  { vibrate: true, light: false },
  { vibrate: false, light: true },
  { vibrate: false, light: false },
];

function getChannelKey({ vibrate, light }: Signals) {
  if (vibrate) return light ? 'vibrationAndLight' : 'vibration';
  return light ? 'light' : 'silent';
}

export function getChannelId(signals: Signals): string {
  return `rest-${getChannelKey(signals)}-v${CHANNEL_VERSION}`;
}

/** Creates one Android channel per combination of vibration and light. It is idempotent. */
export async function createRestChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    SIGNAL_COMBINATIONS.map((signals) =>
      setNotificationChannelAsync(getChannelId(signals), {
        name: i18n.t(`alerts.channel.${getChannelKey(signals)}`),
        importance: AndroidImportance.HIGH,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        showBadge: false,
        sound: null,
        enableLights: signals.light,
        enableVibrate: signals.vibrate,
        ...(signals.vibrate && { vibrationPattern: REST_VIBRATION_PATTERN_MS }),
      }),
    ),
  );
}
