import type { ReactElement } from "react";

import { Icon } from "../Icon";
import { ScrollContent } from "../layout/ScrollContent";
import { RowContent } from "../rows/RowContent";
import { Touchable } from "../Touchable";
import { BottomSheet } from "./BottomSheet";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Called whenever the sheet closes, also on selection. */
  onDismiss(): void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onDismiss();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollContent role="radiogroup">
        {options.map(({ value, label }) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectValue(value)}
          >
            <RowContent title={label}>
              {value === selectedValue && <Icon name="check" color="primary" />}
            </RowContent>
          </Touchable>
        ))}
      </ScrollContent>
    </BottomSheet>
  );
}
