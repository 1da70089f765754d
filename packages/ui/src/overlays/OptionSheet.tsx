import { OptionList, type OptionListProps } from '../controls/OptionList';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';

type OptionSheetProps<Value> = Omit<SheetProps, 'children'> & OptionListProps<Value>;

/** A sheet with a single choice that closes when an option is chosen. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  function chooseOption(chosenValue: Value) {
    props.onClose();
    onChange(chosenValue);
  }

  return (
    <Sheet {...props}>
      <OptionList options={options} value={value} onChange={chooseOption} />
    </Sheet>
  );
}
