import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View, type ViewProps } from 'react-native';
import { Icon } from '../display/Icon';

type DragHandleProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  'aria-label': string;
  isDragging: boolean;
  onDragStart: () => void;
};

/** Starts a drag on touch down, without the delay of a long press. */
export function DragHandle({ isDragging, onDragStart, ...props }: DragHandleProps) {
  return (
    <View
      accessible
      role="button"
      className="min-h-11 w-11 items-center justify-center self-stretch"
      onStartShouldSetResponder={() => true}
      onResponderStart={onDragStart}
      {...props}
    >
      <Icon icon={GripVertical} color={isDragging ? 'accent-text' : 'muted'} />
    </View>
  );
}
