import { getFormatter, type Formatter } from '@/i18n/getFormatter';
import { useAppContext } from './useAppContext';
import { useAppState } from './useAppState';

export function useFormatter(): Formatter {
  const { services } = useAppContext();
  const unit = useAppState((state) => state.settings.unit);
  return getFormatter(services.region, unit);
}
