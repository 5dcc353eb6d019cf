import type { ReactElement } from "react";

import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { RowContent, type RowLabels } from "./RowContent";

interface NavigationRowProps extends RowLabels {
  value?: string;
  onPress(): void;
}

/** A row that opens a screen or a sheet. */
export function NavigationRow({
  onPress,
  ...labels
}: NavigationRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent {...labels}>
        <Icon name="chevron-right" size={20} />
      </RowContent>
    </Touchable>
  );
}
