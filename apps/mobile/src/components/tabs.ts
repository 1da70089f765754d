import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { TabParamList } from '@/navigation/routes';

export const TABS: { name: keyof TabParamList; icon: LucideIcon }[] = [
  { name: 'Home', icon: House },
  { name: 'Journal', icon: CalendarDays },
  { name: 'Charts', icon: ChartLine },
  { name: 'Program', icon: Dumbbell },
  { name: 'Settings', icon: Settings },
];
