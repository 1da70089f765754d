import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { Icon } from './Icon';

type CheckMarkProps = { isChecked: boolean };

/** The round state indicator of a row. The row carries the role and the state. */
export function CheckMark({ isChecked }: CheckMarkProps) {
  return (
    <View
      className={twJoin(
        'size-6 items-center justify-center rounded-full',
        isChecked ? 'bg-accent' : 'border-2 border-foreground/25',
      )}
    >
      {isChecked && <Icon icon={Check} size={14} color="accent-foreground" strokeWidth={3} />}
    </View>
  );
}
