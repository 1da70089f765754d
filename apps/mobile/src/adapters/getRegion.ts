import { getCalendars, getLocales } from 'expo-localization';
import type { Region } from '@/services/Services';

/** expo-localization numbers weekdays from 1 (Sunday). */
const EXPO_MONDAY = 2;

export function getRegion(): Region {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
    uses24HourClock: uses24hourClock ?? true,
  };
}
