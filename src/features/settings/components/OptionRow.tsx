import { type ReactElement, useState } from "react";

import { NavigationRow } from "../../../components/rows/NavigationRow";
import type { RowLabels } from "../../../components/rows/RowContent";
import {
  type Option,
  OptionSheet,
} from "../../../components/sheets/OptionSheet";

interface OptionRowProps<Value> extends RowLabels {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Shows the selected option, and opens a sheet to change it. */
export function OptionRow<Value>({
  options,
  selectedValue,
  onSelect,
  ...labels
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <NavigationRow
        {...labels}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={labels.title}
          options={options}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
