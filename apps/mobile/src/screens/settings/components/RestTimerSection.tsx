import { ListCard, Section, SwitchRow } from '@trisplit/ui';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSetting } from '../useSetting';
import { RestDurationRow } from './RestDurationRow';

export function RestTimerSection() {
  const { t } = useTranslation();
  const [vibrate, saveVibrate] = useSetting('vibrate');
  const [light, saveLight] = useSetting('light');
  return (
    <Section title={t('settings.section.restTimer')}>
      <ListCard>
        <RestDurationRow restMode="hypertrophy" />
        <RestDurationRow restMode="power" />
        <SwitchRow
          icon={Vibrate}
          title={t('settings.vibration')}
          caption={Platform.OS === 'ios' ? t('settings.vibrationCaptionIos') : undefined}
          isOn={vibrate}
          onChange={saveVibrate}
        />
        <SwitchRow
          icon={Lightbulb}
          title={t('settings.light')}
          caption={t('settings.lightCaption')}
          isOn={light}
          onChange={saveLight}
        />
      </ListCard>
    </Section>
  );
}
