import { IconButton } from '@trisplit/ui';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScopedTheme } from 'uniwind';
import { FullScreenViewer, type FullScreenViewerProps } from './FullScreenViewer';

type FullScreenButtonProps = Omit<FullScreenViewerProps, 'onClose'>;

/** The button in a gallery page's corner. Its viewer is always dark, as it cannot tint the white drawings. */
export function FullScreenButton(props: FullScreenButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Maximize2}
        aria-label={t('exerciseDetail.gallery.fullScreen')}
        className="absolute right-3 bottom-3"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScopedTheme theme="dark">
          <FullScreenViewer {...props} onClose={() => setIsOpen(false)} />
        </ScopedTheme>
      )}
    </>
  );
}
