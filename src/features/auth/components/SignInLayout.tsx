import { type ReactElement, type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { AppLogo } from "../../../components/AppLogo";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";

/** Only an open keyboard leaves less height than this. */
const COMPACT_VIEWPORT_HEIGHT = 400;

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Completes `message` on a line of its own. */
  email?: string;
  children: ReactNode;
}

/** A heading above the form in `children`. The heading scrolls away when the keyboard would hide the form. */
export function SignInLayout({
  title,
  message,
  email,
  children,
}: SignInLayoutProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const heights = useRef({ heading: 0, viewport: Infinity });

  function updateHeight(
    part: "heading" | "viewport",
    event: LayoutChangeEvent,
  ): void {
    heights.current[part] = event.nativeEvent.layout.height;
    const { heading, viewport } = heights.current;
    if (viewport < COMPACT_VIEWPORT_HEIGHT) {
      scrollView.current?.scrollTo({ y: heading, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={(event) => updateHeight("viewport", event)}
    >
      <View onLayout={(event) => updateHeight("heading", event)}>
        <AppLogo size={56} />
        <Text role="heading" variant="headlineLarge" style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
        {email !== undefined && <Text>{email}</Text>}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
