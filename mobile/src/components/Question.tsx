import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";
import { space } from "@/theme";
import type { IconName } from "@/worlds/types";
import { ActionButton, type Action } from "./ActionButton";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { Overlay } from "./Overlay";
import { PanelScroll } from "./PanelScroll";

interface QuestionProps {
  icon: IconName;
  title: string;
  text: string;
  confirm: Action;
  cancel: Action;
  destructive?: boolean;
}

/** A dialog with one main action and a way out. */
export function Question({
  icon,
  title,
  text,
  confirm,
  cancel,
  destructive,
}: QuestionProps): ReactNode {
  return (
    <Overlay role="alertdialog" label={title} onClose={cancel.onPress}>
      <PanelScroll>
        <Dialog.Content style={styles.content}>
          <Icon name={icon} size={44} />
          <Label role="heading" variant="title" centered>
            {title}
          </Label>
          <Label tone="textDim" centered>
            {text}
          </Label>
        </Dialog.Content>
      </PanelScroll>
      <ActionButton kind={destructive ? "danger" : "primary"} {...confirm} />
      <ActionButton compact {...cancel} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
