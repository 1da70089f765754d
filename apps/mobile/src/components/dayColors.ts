import type { TextColor } from '@trisplit/ui';
import type { Day } from '@/domain/model';

type DayColors = { text: TextColor; textOnFill: TextColor; fillClass: string; borderClass: string };

export const DAY_COLORS: Record<Day, DayColors> = {
  push: { text: 'rust', textOnFill: 'on-fill', fillClass: 'bg-rust', borderClass: 'border-rust' },
  pull: { text: 'teal', textOnFill: 'on-fill', fillClass: 'bg-teal', borderClass: 'border-teal' },
  legs: {
    text: 'gold',
    textOnFill: 'on-gold-fill',
    fillClass: 'bg-gold-fill',
    borderClass: 'border-gold',
  },
};
