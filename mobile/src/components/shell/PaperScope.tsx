import { useMemo, type ReactNode } from "react";
import { MD3DarkTheme, MD3LightTheme, ThemeProvider, type MD3Theme } from "react-native-paper";
import { useWorld } from "@/hooks/useWorld";
import type { World } from "@/worlds/types";
import { OverlayHost } from "./OverlayHost";

function paperTheme({ statusBar, inks, cornerRadius }: World): MD3Theme {
  const base = statusBar === "light" ? MD3DarkTheme : MD3LightTheme;
  const { fill, text, textDim, accent } = inks.row;
  return {
    ...base,
    roundness: cornerRadius,
    colors: {
      ...base.colors,
      primary: accent,
      background: inks.ground.fill,
      surface: fill,
      onSurface: text,
      onSurfaceVariant: textDim,
      outlineVariant: `${textDim}55`,
    },
  };
}

/** Dresses react-native-paper in the chosen world, and hosts its dialogs. */
export function PaperScope({ children }: { children: ReactNode }): ReactNode {
  const world = useWorld();
  return (
    <ThemeProvider theme={useMemo(() => paperTheme(world), [world])}>
      <OverlayHost>{children}</OverlayHost>
    </ThemeProvider>
  );
}
