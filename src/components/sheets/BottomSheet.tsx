import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Modal, Portal, useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { openSheetCountAtom } from "../../atoms/sheetAtoms";
import { useEntryFraction } from "../../hooks/useEntryFraction";
import { FADE_OUT, TRANSITION } from "../../theme/motion";
import { cornerRadius, MIN_TOUCH_TARGET, spacing } from "../../theme/spacing";
import { Text } from "../Text";

const ENTRY_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  title: string;
  /** Called by the backdrop, a downward drag, Android's back button and the screen reader's escape. */
  onDismiss(): void;
  headerAction?: ReactNode;
  /** A ScrollContent or a list, so that tall content scrolls. */
  children: ReactNode;
}

/**
 * A modal sheet that is open while it is mounted. It is drawn above every screen, so it is hidden
 * while another one, such as the Morning Summary, covers its own.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  return useIsFocused() ? <SheetModal {...props} /> : null;
}

function SheetModal(props: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(
    useWindowDimensions().height,
  );
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  // Not an `entering` animation, which starts hidden, so that a field could not take the focus.
  const entryFraction = useEntryFraction();
  const entryStyle = useAnimatedStyle(() => ({ opacity: entryFraction.get() }));

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  // KeyboardAvoidingView misses a keyboard that is already open. This runs before a field in the sheet takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View exiting={FADE_OUT} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Animated.View
            style={[styles.fill, entryStyle]}
            onLayout={(event) =>
              setAvailableHeight(event.nativeEvent.layout.height)
            }
          >
            <Modal
              visible
              overlayAccessibilityLabel={t("actions.close")}
              onDismiss={props.onDismiss}
              style={styles.modal}
            >
              <SheetSurface
                {...props}
                maxHeight={availableHeight - insets.top - MIN_TOUCH_TARGET}
              />
            </Modal>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

function SheetSurface({
  title,
  onDismiss,
  headerAction,
  children,
  maxHeight,
}: BottomSheetProps & { maxHeight: number }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => offset.set(withTiming(0, TRANSITION)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TRANSITION));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onDismiss();
      }
    });

  return (
    <Animated.View
      style={[
        styles.sheet,
        {
          maxHeight,
          paddingBottom: insets.bottom,
          backgroundColor: colors.elevation.level1,
        },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="headlineMedium"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            {headerAction}
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { justifyContent: "flex-end", marginTop: 0, marginBottom: 0 },
  sheet: {
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.md,
    borderRadius: cornerRadius.pill,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1, paddingHorizontal: spacing.lg },
});
