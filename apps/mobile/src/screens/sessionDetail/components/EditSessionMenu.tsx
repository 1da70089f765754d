import { Button, MenuSheet, OptionSheet, Sheet } from '@trisplit/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  correctSessionDate,
  correctSessionDay,
  correctSessionDuration,
} from '@/application/history/sessionCorrections';
import { DAYS, type Session } from '@/domain/model';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { formatDuration } from '@/i18n/formatText';
import { DateForm } from './DateForm';
import { DurationForm } from './DurationForm';

type EditSessionMenuProps = { session: Session; onDelete: () => void };

/** The Edit button, with its menu and the sheets that the menu opens. */
export function EditSessionMenu({ session, onDelete }: EditSessionMenuProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const runOperation = useOperation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'date' | 'duration' | 'day' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, day, localDate, durationSec } = session;

  return (
    <>
      <Button
        label={t('journal.session.edit')}
        aria-label={t('journal.session.editTitle')}
        variant="surface"
        size="medium"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={t('journal.session.editTitle')}
        items={[
          {
            icon: CalendarDays,
            title: t('journal.session.changeDate'),
            caption: formatDate(localDate, 'mediumWithYear'),
            onPress: () => setOpenSheet('date'),
          },
          {
            icon: Timer,
            title: t('journal.session.changeDuration'),
            caption:
              durationSec === null ? t('journal.session.noDuration') : formatDuration(durationSec),
            onPress: () => setOpenSheet('duration'),
          },
          {
            icon: Dumbbell,
            title: t('journal.session.changeDay'),
            caption: t(`training.day.${day}`),
            onPress: () => setOpenSheet('day'),
          },
          {
            icon: Trash,
            title: t('journal.delete.button'),
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'date'}
        title={t('journal.session.changeDate')}
        onClose={closeSheet}
      >
        <DateForm
          initialDate={localDate}
          onSave={(date) => runOperation(correctSessionDate, id, date) && closeSheet()}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'duration'}
        title={t('journal.session.changeDuration')}
        onClose={closeSheet}
      >
        <DurationForm
          initialDurationSec={durationSec}
          onSave={(newDurationSec) =>
            runOperation(correctSessionDuration, id, newDurationSec) && closeSheet()
          }
        />
      </Sheet>
      <OptionSheet
        isOpen={openSheet === 'day'}
        title={t('journal.session.changeDay')}
        options={DAYS.map((value) => ({ value, label: t(`training.day.${value}`) }))}
        value={day}
        onChange={(newDay) => runOperation(correctSessionDay, id, newDay)}
        onClose={closeSheet}
      />
    </>
  );
}
