import { useToast } from '@trisplit/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { countCharacters, NOTE_LENGTH_RANGE } from '@/domain/limits';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { useFormatter } from '@/hooks/useFormatter';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { FeedbackOutcome } from '@/services/FeedbackComposer';

type FeedbackStatus = 'editing' | 'invalid' | 'composing' | 'failed' | FeedbackOutcome;

/** Holds the feedback draft, which is cleared only when it is known to have been sent. */
export function useFeedbackForm() {
  const { t } = useTranslation();
  const { store, services } = useAppContext();
  const { formatNumber } = useFormatter();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const draft = useAppState((state) => state.feedbackDraft ?? '');
  const [status, setStatus] = useState<FeedbackStatus>('editing');

  const tooLongMessage = t('about.feedback.error.tooLong', {
    max: formatNumber(NOTE_LENGTH_RANGE.max),
    length: formatNumber(countCharacters(draft.trim())),
  });
  const parsedDraft = z
    .string()
    .trim()
    .min(1, t('about.feedback.error.empty'))
    .refine((text) => countCharacters(text) <= NOTE_LENGTH_RANGE.max, tooLongMessage)
    .safeParse(draft);

  function changeDraft(feedbackDraft: string) {
    store.setState({ feedbackDraft });
    setStatus('editing');
  }

  function clearDraftAndClose() {
    changeDraft('');
    if (navigation.isFocused()) navigation.goBack();
  }

  async function submitDraft() {
    setStatus(parsedDraft.success ? 'composing' : 'invalid');
    if (!parsedDraft.success) return;

    Keyboard.dismiss();
    const signature = t('about.feedback.signature', { version: services.appVersion });
    try {
      const outcome = await services.feedbackComposer.composeMessage({
        subject: t('about.feedback.subject'),
        body: `${parsedDraft.data}\n\n${signature}`,
      });
      setStatus(outcome);
      if (outcome === 'sent') {
        showToast({ message: t('about.feedback.sent') });
        clearDraftAndClose();
      }
    } catch (error) {
      services.logError(error);
      setStatus('failed');
    }
  }

  return {
    draft,
    status,
    errorMessage: status === 'invalid' ? parsedDraft.error?.issues[0]?.message : undefined,
    changeDraft,
    clearDraftAndClose,
    submitDraft,
  };
}
