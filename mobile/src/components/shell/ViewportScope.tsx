import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";
import { useSize } from "@/hooks/useSize";
import { useViewport, ViewportContext, viewportOf } from "@/hooks/useViewport";
import { layout } from "../layout";

export function ViewportScope({
  insets,
  children,
}: {
  insets?: EdgeInsets;
  children: ReactNode;
}): ReactNode {
  const systemInsets = useSafeAreaInsets();
  const unmeasured = useViewport();
  const [measured, measuring] = useSize();
  const { width, height } = measured ?? unmeasured;
  const viewport = useMemo(
    () => viewportOf(width, height, insets ?? systemInsets),
    [width, height, insets, systemInsets],
  );
  return (
    <View {...measuring} style={layout.fill}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}
