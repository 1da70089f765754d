import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import type { TabParamList } from '@/navigation/routes';

export const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
];
