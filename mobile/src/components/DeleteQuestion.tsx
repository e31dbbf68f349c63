import type { ReactNode } from "react";
import { Question } from "./Question";

export interface Deletion {
  title: string;
  text: string;
  run(): void;
}

/** Confirms a deletion. Shows nothing until there is one. */
export function DeleteQuestion({
  deletion,
  onClose,
}: {
  deletion: Deletion | null;
  onClose(): void;
}): ReactNode {
  if (!deletion) return null;
  const { run, ...words } = deletion;
  const confirm = (): void => {
    onClose();
    run();
  };
  return (
    <Question
      destructive
      icon="delete"
      {...words}
      confirm={{ label: "Delete", onPress: confirm }}
      cancel={{ label: "Cancel", onPress: onClose }}
    />
  );
}
