import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider, useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { type MD3Theme, PaperProvider } from "react-native-paper";

import { appearanceAtom } from "../atoms/settingsAtoms";
import type { ServiceContext } from "../core/ServiceContext";
import { DARK_THEME, LIGHT_THEME } from "../theme/themes";

function createNavigationTheme({ dark, colors }: MD3Theme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

interface RuntimeProvidersProps {
  context: ServiceContext;
  children: ReactNode;
}

export function RuntimeProviders({
  context,
  children,
}: RuntimeProvidersProps): ReactElement {
  const { store, queryClient } = context;
  const appearance = useAtomValue(appearanceAtom, { store });
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = scheme === "light" ? LIGHT_THEME : DARK_THEME;

  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
        {/* Outside PaperProvider, so that sheets in its portal can navigate. */}
        <NavigationContainer
          theme={createNavigationTheme(theme)}
          documentTitle={{ enabled: false }}
        >
          <PaperProvider theme={theme}>{children}</PaperProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </StoreProvider>
  );
}
