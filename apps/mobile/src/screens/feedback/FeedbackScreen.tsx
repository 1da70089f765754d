import { Banner, Button, Card, Screen, ScreenContent, Text, TextField } from '@trisplit/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/BackHeader';
import { useAppContext } from '@/hooks/useAppContext';
import { useFeedbackForm } from './useFeedbackForm';

export function FeedbackScreen() {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const form = useFeedbackForm();
  return (
    <Screen>
      <BackHeader title={t('about.feedback.title')} caption={t('about.feedback.caption')} />
      <ScreenContent hasBottomInset>
        {form.status === 'unknown' && (
          <Banner
            icon={Mail}
            title={t('about.feedback.unknownTitle')}
            message={t('about.feedback.unknownMessage')}
            action={{ label: t('about.feedback.clear'), onPress: form.clearDraftAndClose }}
          />
        )}
        {form.status === 'failed' && (
          <Banner
            isError
            icon={CircleAlert}
            title={t('about.feedback.failedTitle')}
            message={t('about.feedback.failedMessage')}
          />
        )}
        <Card>
          <TextField
            multiline
            label={t('about.feedback.field')}
            placeholder={t('about.feedback.placeholder')}
            hint={t('about.feedback.hint', { version: services.appVersion })}
            errorMessage={form.errorMessage}
            value={form.draft}
            onChangeText={form.changeDraft}
          />
        </Card>
        <Button
          label={t('about.feedback.submit')}
          icon={Mail}
          isBusy={form.status === 'composing'}
          onPress={() => void form.submitDraft()}
        />
        <Text variant="caption" color="muted" className="px-4 text-center">
          {t('about.feedback.explanation')}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
