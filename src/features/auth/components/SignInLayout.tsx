import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "../../../components/AppLogo";
import { ScrollContent } from "../../../components/ScrollContent";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Completes `message` on a line of its own. */
  email?: string;
  children: ReactNode;
}

export function SignInLayout({
  title,
  message,
  email,
  children,
}: SignInLayoutProps): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <AppLogo size={56} />
      <View>
        <Text role="heading" variant="headlineLarge" style={styles.title}>
          {title}
        </Text>
        <Text color="onSurfaceVariant">{message}</Text>
        {email !== undefined && <Text>{email}</Text>}
      </View>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl },
  title: { marginBottom: spacing.sm },
});
