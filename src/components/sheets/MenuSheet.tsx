import type { ReactElement } from "react";

import type { IconName } from "../Icon";
import { ScrollContent } from "../layout/ScrollContent";
import { RowContent } from "../rows/RowContent";
import { Touchable } from "../Touchable";
import { BottomSheet } from "./BottomSheet";

interface MenuItem {
  icon: IconName;
  title: string;
  destructive?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Called whenever the sheet closes, before the pressed item's `onPress`. */
  onDismiss(): void;
}

export function MenuSheet({
  title,
  items,
  onDismiss,
}: MenuSheetProps): ReactElement {
  function selectItem(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollContent>
        {items.map((item) => (
          <Touchable key={item.title} onPress={() => selectItem(item)}>
            <RowContent
              icon={item.icon}
              title={item.title}
              destructive={item.destructive}
            />
          </Touchable>
        ))}
      </ScrollContent>
    </BottomSheet>
  );
}
