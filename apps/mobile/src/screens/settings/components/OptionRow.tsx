import { ListRow, OptionSheet, type ListRowProps } from '@trisplit/ui';
import { useState } from 'react';

type OptionRowProps<Value> = Pick<ListRowProps, 'icon' | 'title'> & {
  sheetCaption?: string;
  options: { value: Value; label: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the label of `value` and opens a sheet of `options`. */
export function OptionRow<Value>({ icon, sheetCaption, ...props }: OptionRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        caption={sheetCaption}
        onClose={() => setIsSheetOpen(false)}
        {...props}
      />
    </>
  );
}
