import { StatusBar } from "expo-status-bar";
import { createContext, type ReactElement, type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { create as createTailwind, type TailwindFn } from "twrnc";

import { MAX_CONTENT_WIDTH } from "./layout";
import { type ColorScheme, type Palette, PALETTES } from "./palettes";
import type { Appearance } from "../domain/preferences";
import { useRequiredContext } from "../hooks/useRequiredContext";

export interface Theme {
  readonly colorScheme: ColorScheme;
  readonly palette: Palette;
  /** Knows each palette key as a colour (`bg-surface`, `border-accent/20`) and the radii below. */
  readonly tw: TailwindFn;
}

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

const BORDER_RADII = { control: "16px", card: "20px", hero: "22px", sheet: "24px" };

const ActiveThemeContext = createContext<Theme | null>(null);
ActiveThemeContext.displayName = "ActiveThemeContext";

function createTheme(colorScheme: ColorScheme): Theme {
  const palette = PALETTES[colorScheme];
  const tw = createTailwind({
    theme: {
      extend: {
        colors: palette,
        borderRadius: BORDER_RADII,
        maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
      },
    },
  });
  return { colorScheme, palette, tw };
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const colorScheme = appearance === "system" ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(colorScheme), [colorScheme]);
  return (
    <ActiveThemeContext value={theme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ActiveThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ActiveThemeContext);
}
