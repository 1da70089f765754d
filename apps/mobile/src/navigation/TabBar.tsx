import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Icon, Pressable, Text } from '@trisplit/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TABS } from '@/components/tabs';
import { ActiveSessionBar } from './ActiveSessionBar';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      className="bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ActiveSessionBar />
      <View
        collapsable={false}
        role="tablist"
        className="flex-row border-t border-separator bg-surface px-2"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? 'accent-text' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              className="flex-1 items-center gap-0.5 pt-2 pb-1"
              onPress={() => navigation.navigate(name)}
            >
              <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
              <Text variant="small" color={color} numberOfLines={1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
