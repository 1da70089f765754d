import {
  Banner,
  Button,
  InverseCard,
  ListCard,
  ListRow,
  ScreenContent,
  Section,
  Text,
} from '@trisplit/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { ImportHistorySection } from './ImportHistorySection';
import { SourceAvatar } from './SourceAvatar';

const OTHER_APPS = ['strong', 'hevy', 'fitnotes'] as const;

type StartStepProps = { errorMessage?: string; onChooseFile: () => void };

export function StartStep({ errorMessage, onChooseFile }: StartStepProps) {
  const { t } = useTranslation();
  return (
    <ScreenContent hasBottomInset>
      {errorMessage !== undefined && (
        <Banner isError icon={CircleAlert} title={t('csv.error.title')} message={errorMessage} />
      )}
      <InverseCard>
        <Text role="heading" variant="cardTitle">
          {t('csv.start.title')}
        </Text>
        <Text color="muted" className="pt-1 pb-4">
          {t('csv.start.message')}
        </Text>
        <Button icon={FileDown} label={t('csv.start.chooseFile')} onPress={onChooseFile} />
      </InverseCard>
      <ImportHistorySection />
      <Section title={t('csv.start.instructionsTitle')}>
        <ListCard>
          {OTHER_APPS.map((source) => (
            <ListRow
              key={source}
              leading={<SourceAvatar source={source} />}
              title={t(`csv.source.${source}`)}
              caption={t(`csv.start.instructions.${source}`)}
            />
          ))}
        </ListCard>
      </Section>
    </ScreenContent>
  );
}
