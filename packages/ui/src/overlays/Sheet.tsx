import { Portal } from 'heroui-native/portal';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { DURATION_MS } from '../theme/motion';
import { useModalRegistration } from './modalCount';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A modal bottom sheet. Its children are mounted each time it opens, and the last children stay
 * visible while it closes. Keep a form's state in a child: props reach a portal one commit late.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const portalName = useId();
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  const [closeCount, setCloseCount] = useState(0);
  const [contentKey, setContentKey] = useState(0);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);
  if (isOpen && contentKey !== closeCount) setContentKey(closeCount);

  useModalRegistration(isOpen);

  const handleBackPress = useEffectEvent(() => {
    props.onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      Keyboard.dismiss();
      setCloseCount((count) => count + 1);
    };
  }, [isOpen]);

  const isClosing = !isOpen && lastOpenProps !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(() => setLastOpenProps(null), DURATION_MS.long);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  if (!lastOpenProps) return null;
  return (
    <Portal name={portalName}>
      <SheetPanel key={contentKey} {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}
