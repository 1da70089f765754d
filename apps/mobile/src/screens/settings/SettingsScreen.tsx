import { ListCard, ListRow, Screen, ScreenContent, ScreenHeader, Section } from '@trisplit/ui';
import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { UnitControl } from '@/components/UnitControl';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { AppearanceRow } from './components/AppearanceRow';
import { BackupRow } from './components/BackupRow';
import { BarbellRow } from './components/BarbellRow';
import { DefaultIncrementRow } from './components/DefaultIncrementRow';
import { ExportCsvRow } from './components/ExportCsvRow';
import { RestAlertsSection } from './components/RestAlertsSection';
import { RestTimerSection } from './components/RestTimerSection';
import { ScheduleRow } from './components/ScheduleRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Settings')} caption={t('settings.caption')} />
      <ScreenContent className="pt-0">
        <Section title={t('settings.section.training')}>
          <ListCard>
            <ListRow
              icon={Weight}
              title={t('training.unit')}
              trailing={<UnitControl className="-my-1 w-28" />}
            />
            <ScheduleRow />
            <DefaultIncrementRow />
            <BarbellRow />
          </ListCard>
        </Section>
        <RestTimerSection />
        <RestAlertsSection />
        <Section title={t('settings.section.data')}>
          <ListCard>
            <BackupRow />
            <ListRow
              icon={FileDown}
              title={t('settings.importWorkouts')}
              onPress={() => navigation.navigate('Import')}
            />
            <ExportCsvRow />
          </ListCard>
        </Section>
        <Section title={t('settings.section.app')}>
          <ListCard>
            <AppearanceRow />
            <ListRow
              icon={Info}
              title={t('about.title')}
              caption={t('settings.aboutCaption')}
              onPress={() => navigation.navigate('About')}
            />
          </ListCard>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
