import type { Alert, MapTemplate } from "@iternio/react-native-auto-play";
import { NOTICES } from "@/data/notices";
import type { CarGuidance, CarIntent, CarScreen } from "@/lib/car/screen";
import { createChangeCheck } from "./changeCheck";

const NOTICE_MS = 6000;
const QUESTION_MS = 15_000;

/** Shows a trip's notice, or its End question, as an alert beside the maneuver panel. */
export function createAlerts(
  map: MapTemplate,
  send: (intent: CarIntent) => void,
): (screen: CarScreen) => void {
  const changed = createChangeCheck();
  let shownId: number | null = null;
  let lastId = 0;

  function alertFor({ question, notice }: CarGuidance, id: number): Alert | null {
    if (question) {
      const decline = (): void => {
        if (id === shownId) send({ kind: "back" });
      };
      return {
        id,
        priority: "medium",
        durationMs: QUESTION_MS,
        title: { text: question.title },
        subtitle: { text: question.advice },
        // Android takes the primary action when the time runs out, so it is the harmless one.
        primaryAction: { title: question.backLabel, onPress: decline },
        secondaryAction: {
          title: question.action.label,
          style: "destructive",
          onPress() {
            // The dismissal that follows is not a "no".
            shownId = null;
            send(question.action.intent);
          },
        },
        onDidDismiss(reason) {
          // CarPlay can report the alert that this one replaced as dismissed by the system.
          if (reason !== "system") decline();
        },
      };
    }
    return (
      notice && {
        id,
        priority: "medium",
        durationMs: NOTICE_MS,
        title: { text: NOTICES[notice].text },
        primaryAction: { title: "OK", onPress() {} },
      }
    );
  }

  return (screen) => {
    const alert = screen.kind === "guidance" ? alertFor(screen, lastId + 1) : null;
    if (!changed(alert?.title.text)) return;
    if (alert) {
      map.showAlert(alert);
      lastId = alert.id;
    } else if (shownId !== null) {
      map.dismissAlert(shownId);
    }
    shownId = alert?.id ?? null;
  };
}
