import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Book } from "../../../models/Book";
import { cornerRadius, spacing } from "../../../theme/spacing";
import type { BookAction } from "./BookActionSheets";

const ACTIONS_WIDTH = 184;
/** The labels must fit the fixed width of their buttons. */
const MAX_LABEL_FONT_SCALE = 1.4;

const SWIPE_ACTIONS = [
  {
    type: "rename",
    icon: "pencil-outline",
    labelKey: "library:actions.rename",
    background: "surfaceVariant",
    content: "onSurface",
  },
  {
    type: "delete",
    icon: "trash-can-outline",
    labelKey: "common:actions.delete",
    background: "errorContainer",
    content: "onErrorContainer",
  },
] as const;

interface SwipeableBookProps {
  book: Book;
  onAction(action: BookAction): void;
  /** A control drawn over `children`. It is no child of the button, so a screen reader reaches it. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Opens Book detail. A swipe, a long press or a screen reader's actions reach Rename and Delete. */
export function SwipeableBook({
  book,
  onAction,
  overlay,
  children,
}: SwipeableBookProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setOpen] = useState(false);

  function selectAction(type: BookAction["type"]): void {
    swipeable.current?.close();
    onAction({ type, book });
  }

  function openBook(): void {
    Keyboard.dismiss();
    navigation.navigate("BookDetail", { bookId: book.id });
  }

  const renderActions = (): ReactElement => (
    <View style={styles.actions}>
      {isOpen &&
        SWIPE_ACTIONS.map(({ type, icon, labelKey, background, content }) => (
          <Touchable
            key={type}
            onPress={() => selectAction(type)}
            style={[styles.action, { backgroundColor: colors[background] }]}
          >
            <Icon name={icon} size={22} color={content} />
            <Text
              variant="labelMedium"
              color={content}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      <Touchable
        accessibilityActions={SWIPE_ACTIONS.map(({ type, labelKey }) => ({
          name: type,
          label: t(labelKey),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          selectAction(nativeEvent.actionName as BookAction["type"])
        }
        onPress={() => !isOpen && openBook()}
        onLongPress={() => !isOpen && selectAction("menu")}
      >
        {children}
      </Touchable>
      {overlay}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    gap: spacing.sm,
    width: ACTIONS_WIDTH,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: cornerRadius.control,
  },
});
