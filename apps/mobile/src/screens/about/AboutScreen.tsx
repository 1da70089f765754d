import { InverseCard, ListCard, ListRow, Screen, ScreenContent, Section, Text } from '@trisplit/ui';
import { Image } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageDown from 'lucide-react-native/icons/image-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader } from '@/components/BackHeader';
import { useAppContext } from '@/hooks/useAppContext';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import brandMark from '../../../assets/brand/splash-dark.png';
import { CreditsSection } from './components/CreditsSection';

const BRAND_MARK_STYLE = { width: 96, height: 96, margin: -12 };

const PRIVACY_TOPICS = [
  { key: 'backups', icon: CloudUpload },
  { key: 'systemBackup', icon: Smartphone },
  { key: 'drawings', icon: ImageDown },
  { key: 'sharing', icon: Share },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <BackHeader title={t('about.title')} />
      <ScreenContent hasBottomInset>
        <InverseCard>
          <View className="flex-row items-center">
            <View className="flex-1">
              <Text variant="display">{t('about.appName')}</Text>
              <Text variant="captionStrong" color="accent-text">
                {t('about.version', { version: services.appVersion })}
              </Text>
            </View>
            <Image aria-hidden source={brandMark} style={BRAND_MARK_STYLE} />
          </View>
          <Text color="muted" className="pt-3">
            {t('about.summary')}
          </Text>
        </InverseCard>
        <ListCard>
          <ListRow
            icon={MessageSquare}
            title={t('about.feedback.open')}
            caption={t('about.feedback.caption')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </ListCard>
        <Section title={t('about.privacy.title')}>
          <ListCard>
            {PRIVACY_TOPICS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`about.privacy.${key}.title`)}
                caption={t(`about.privacy.${key}.caption`)}
              />
            ))}
          </ListCard>
        </Section>
        <CreditsSection />
      </ScreenContent>
    </Screen>
  );
}
