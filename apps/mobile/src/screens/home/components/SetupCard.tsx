import { Card, IconButton, SegmentedControl, Text } from '@trisplit/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeSettings } from '@/application/changeSettings';
import { UnitControl } from '@/components/UnitControl';
import { SCHEDULES } from '@/domain/model';
import { useAppState } from '@/hooks/useAppState';
import { useOperation } from '@/hooks/useOperation';

export function SetupCard() {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const currentSchedule = useAppState((state) => state.settings.schedule);
  return (
    <Card className="px-3 pt-0.5 pb-3">
      <View className="flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1 pl-1">
          {t('home.setup.title')}
        </Text>
        <IconButton
          icon={X}
          variant="ghost"
          className="-mr-2"
          aria-label={t('home.setup.dismiss')}
          onPress={() => runOperation(changeSettings, { isSetupDismissed: true })}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <UnitControl className="grow basis-[94px]" />
        <SegmentedControl
          aria-label={t('training.schedule')}
          className="grow-[3] basis-[152px]"
          options={SCHEDULES.map((value) => ({
            value,
            label: t(`training.scheduleName.${value}`),
          }))}
          value={currentSchedule}
          onChange={(schedule) => runOperation(changeSettings, { schedule })}
        />
      </View>
    </Card>
  );
}
