import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "../Card";

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider bold />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
