import { Button, IconButton, ProgressBar, ScreenHeader } from '@trisplit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SessionProgressText } from '@/components/session/SessionProgressText';
import type { ActiveExercise, ActiveSession } from '@/domain/model';
import { countSetChips } from '@/domain/setChips';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useEndSession } from '../useEndSession';
import { SessionMenu } from './SessionMenu';

type SessionHeaderProps = { session: ActiveSession; expandedExercise: ActiveExercise | undefined };

export function SessionHeader({ session, expandedExercise }: SessionHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { requestFinish, requestDiscard } = useEndSession(session);
  return (
    <>
      <ScreenHeader
        title={t(`training.day.${session.day}`)}
        caption={<SessionProgressText session={session} />}
        leading={
          <IconButton
            icon={ChevronDown}
            variant="surface"
            aria-label={t('session.minimize')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <SessionMenu
          session={session}
          expandedExercise={expandedExercise}
          onDiscard={requestDiscard}
        />
        <Button
          label={t('session.finish.button')}
          variant="solid"
          size="medium"
          onPress={requestFinish}
        />
      </ScreenHeader>
      <View className="flex-row gap-1 px-5 pb-2">
        {session.exercises.map((activeExercise) => (
          <ProgressBar
            key={activeExercise.id}
            className="flex-1"
            fraction={
              activeExercise.workingSets.length / Math.max(countSetChips(activeExercise), 1)
            }
          />
        ))}
      </View>
    </>
  );
}
