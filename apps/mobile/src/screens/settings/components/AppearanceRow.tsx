import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { COLOR_SCHEMES } from '@/domain/model';
import { useSetting } from '../useSetting';
import { OptionRow } from './OptionRow';

export function AppearanceRow() {
  const { t } = useTranslation();
  const [colorScheme, saveColorScheme] = useSetting('colorScheme');
  return (
    <OptionRow
      icon={SunMoon}
      title={t('settings.appearance')}
      options={COLOR_SCHEMES.map((value) => ({ value, label: t(`settings.colorScheme.${value}`) }))}
      value={colorScheme}
      onChange={saveColorScheme}
    />
  );
}
