import { ListRow, Sheet } from '@trisplit/ui';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeSettings } from '@/application/changeSettings';
import { BARBELL_SETTING_KEYS, type Barbell } from '@/domain/plates';
import { useBarbell } from '@/hooks/useBarbell';
import { useFormatter } from '@/hooks/useFormatter';
import { useOperation } from '@/hooks/useOperation';
import { BarbellForm } from './BarbellForm';

export function BarbellRow() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const runOperation = useOperation();
  const barbell = useBarbell();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.barbell.title');

  function saveBarbell({ unit, barWeight, plateSizes }: Barbell) {
    const keys = BARBELL_SETTING_KEYS[unit];
    const changes = { [keys.barWeight]: barWeight, [keys.plateSizes]: plateSizes };
    if (runOperation(changeSettings, changes)) setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Dumbbell}
        title={title}
        value={`${formatNumber(barbell.barWeight)} ${barbell.unit}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        caption={t('settings.barbell.caption')}
        onClose={() => setIsSheetOpen(false)}
      >
        <BarbellForm initialBarbell={barbell} onSave={saveBarbell} />
      </Sheet>
    </>
  );
}
