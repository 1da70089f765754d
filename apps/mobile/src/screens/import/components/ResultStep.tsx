import {
  Badge,
  Button,
  EmptyState,
  Icon,
  InverseCard,
  ListCard,
  ScreenContent,
  ScreenFooter,
  Section,
  Text,
  useToast,
} from '@trisplit/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  applyWeightSuggestions,
  readWeightSuggestions,
  type WeightSuggestion,
} from '@/application/csv/programWeights';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { isWeightUnset } from '@/domain/weight';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ImportResult } from '../useImportFlow';
import { SectionHint } from './SectionHint';

type ResultStepProps = { result: ImportResult };

export function ResultStep({ result }: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runOperation = useOperation();
  const showToast = useToast();
  const { formatLoad } = useFormatter();
  const { database } = useAppContext();
  // Read once, so that the list stays during the exit transition after the weights are set.
  const [suggestions] = useState(() => readWeightSuggestions(database, result.sourceFileId));
  const title = t('csv.result.title', { count: result.sessionCount });
  const closeScreen = () => navigation.goBack();

  function setProgramWeights() {
    if (!runOperation(applyWeightSuggestions, suggestions)) return;
    showToast({ message: t('csv.result.weightsSet', { count: suggestions.length }) });
    closeScreen();
  }

  function renderSuggestion({ slot, weightKg }: WeightSuggestion) {
    const { loadType } = slot.exercise;
    const day = t(`training.day.${slot.day}`);
    const caption = isWeightUnset(slot.weightKg, loadType)
      ? day
      : t('csv.result.currentWeight', { day, weight: formatLoad(slot.weightKg, loadType) });
    return (
      <ExerciseRow
        key={slot.id}
        exercise={slot.exercise}
        caption={caption}
        trailing={<Badge label={formatLoad(weightKg, loadType)} />}
      />
    );
  }

  if (suggestions.length === 0) {
    return (
      <>
        <ScreenContent className="justify-center">
          <EmptyState icon={CircleCheck} title={title} message={t('csv.result.message')} />
        </ScreenContent>
        <ScreenFooter>
          <Button label={t('common.done')} onPress={closeScreen} />
        </ScreenFooter>
      </>
    );
  }

  return (
    <>
      <ScreenContent>
        <InverseCard className="gap-3">
          <Icon icon={CircleCheck} size={32} color="accent-text" />
          <View accessible role="alert">
            <Text variant="cardTitle">{title}</Text>
            <Text variant="caption" color="muted">
              {t('csv.result.message')}
            </Text>
          </View>
        </InverseCard>
        <Section title={t('csv.result.weightsTitle')}>
          <SectionHint text={t('csv.result.weightsHint')} />
          <ListCard>{suggestions.map(renderSuggestion)}</ListCard>
        </Section>
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('csv.result.setWeights')} onPress={setProgramWeights} />
        <Button
          variant="ghost"
          size="medium"
          label={t('csv.result.keepWeights')}
          onPress={closeScreen}
        />
      </ScreenFooter>
    </>
  );
}
