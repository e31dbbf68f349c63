import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useViewport } from "@/hooks/useViewport";
import { useWorld } from "@/hooks/useWorld";
import { size, space } from "@/theme";
import { Frame } from "./Frame";
import { layout } from "./layout";
import { StorageBanner } from "./StorageBanner";

interface PageProps {
  header?: ReactNode;
  /** Off where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with no map: the world's backdrop, clear of the system's bars and the keyboard. */
export function Page({ header, scroll, footer, children }: PageProps): ReactNode {
  const { top, right, bottom, left } = useViewport().insets;
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Frame kind="ground" style={[layout.fill, { backgroundColor: useWorld().inks.ground.fill }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.column, safe, { maxWidth: size.page + left + right }]}>
          <View style={styles.header}>
            {header}
            <StorageBanner />
          </View>
          {scroll ? (
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={layout.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", alignSelf: "center" },
  header: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    zIndex: 1,
  },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
