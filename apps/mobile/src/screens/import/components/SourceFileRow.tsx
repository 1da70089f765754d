import { Button, Text, useDialog, useToast } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { undoImport } from '@/application/csv/importOperations';
import type { SourceFileSummary } from '@/data/sourceFiles';
import { getLocalDate } from '@/domain/localDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { formatDateRange } from '../formatDateRange';
import { SourceAvatar } from './SourceAvatar';

type SourceFileRowProps = { sourceFile: SourceFileSummary };

export function SourceFileRow({ sourceFile }: SourceFileRowProps) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const formatter = useFormatter();
  const today = useAppState((state) => state.today);
  const runOperation = useOperation();
  const showDialog = useDialog();
  const showToast = useToast();
  const [isUndoing, setIsUndoing] = useState(false);
  const { id, name, source, importedAt, sessionCount, firstDate, lastDate } = sourceFile;

  async function runUndo() {
    setIsUndoing(true);
    await services.waitForPaint();
    if (runOperation(undoImport, id)) showToast({ message: t('csv.history.undone') });
    setIsUndoing(false);
  }

  function confirmUndo() {
    showDialog({
      title: t('csv.history.undoTitle'),
      message: t('csv.history.undoMessage', { count: sessionCount, name }),
      actions: [
        { label: t('csv.history.undo'), variant: 'danger', onPress: () => void runUndo() },
        { label: t('common.cancel') },
      ],
    });
  }

  return (
    <View className="gap-2.5 py-3.5">
      <View className="flex-row items-center gap-3">
        <SourceAvatar source={source} />
        <View accessible className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t('csv.history.caption', {
              source: t(`csv.source.${source}`),
              date: formatter.formatRelativeDate(getLocalDate(importedAt), today),
            })}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="control">{t('training.workoutCount', { count: sessionCount })}</Text>
          {firstDate !== null && lastDate !== null && (
            <Text variant="caption" color="muted">
              {formatDateRange(formatter, firstDate, lastDate)}
            </Text>
          )}
        </View>
        <Button
          variant="secondary"
          size="medium"
          label={t('common.undo')}
          aria-label={t('csv.history.undoLabel', { name })}
          isBusy={isUndoing}
          onPress={confirmUndo}
        />
      </View>
    </View>
  );
}
