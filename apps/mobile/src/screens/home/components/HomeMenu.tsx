import { IconButton, MenuSheet } from '@trisplit/ui';
import Menu from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TABS } from '@/components/tabs';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function HomeMenu() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const items = TABS.filter(({ name }) => name !== 'Home').map(({ name, icon }) => ({
    icon,
    title: t(`common.tabs.${name}`),
    onPress: () => navigation.navigate('Tabs', { screen: name }),
  }));
  return (
    <>
      <IconButton
        icon={Menu}
        variant="surface"
        aria-label={t('home.menu')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t('home.menu')}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
