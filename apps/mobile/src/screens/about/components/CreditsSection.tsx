import { Icon, ListCard, ListRow, Section, useToast } from '@trisplit/ui';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

const CREDITS = [
  { key: 'drawings', url: 'https://github.com/bryllim/workout-guide' },
  { key: 'muscleMap', url: 'https://github.com/HichamELBSI/react-native-body-highlighter' },
  { key: 'typeface', url: 'https://fonts.google.com/specimen/Manrope' },
  { key: 'icons', url: 'https://lucide.dev' },
] as const;

export function CreditsSection() {
  const { t } = useTranslation();
  const showToast = useToast();

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('about.credits.openFailed', { url }), isError: true }),
    );
  }

  return (
    <Section title={t('about.credits.title')}>
      <ListCard>
        {CREDITS.map(({ key, url }) => (
          <ListRow
            key={key}
            role="link"
            title={t(`about.credits.${key}.title`)}
            caption={t(`about.credits.${key}.caption`)}
            trailing={<Icon icon={ArrowUpRight} size={18} color="muted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
