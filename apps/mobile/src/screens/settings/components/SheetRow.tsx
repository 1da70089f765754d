import { ListRow, Sheet, type ListRowProps } from '@trisplit/ui';
import { useState, type ReactNode } from 'react';

type SheetRowProps = Pick<ListRowProps, 'icon' | 'title' | 'value'> & {
  sheetCaption: string;
  renderForm: (closeSheet: () => void) => ReactNode;
};

/** A row that shows `value` and opens a sheet with the form that edits it. */
export function SheetRow({ sheetCaption, renderForm, ...rowProps }: SheetRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        title={rowProps.title}
        caption={sheetCaption}
        onClose={closeSheet}
      >
        {renderForm(closeSheet)}
      </Sheet>
    </>
  );
}
