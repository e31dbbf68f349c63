import type { Place } from "@elseway/shared";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useBackButton } from "@/hooks/useBackButton";
import { useGo } from "@/hooks/useGo";
import { usePlace } from "@/hooks/usePlaces";
import { useSelect } from "@/hooks/useRuntime";
import { defaultLabel, labelSchema, MAX_LABEL_LENGTH } from "@/lib/labels";
import type { SavedKind, SavedPlace } from "@/lib/records";
import { ActionButton } from "../ActionButton";
import { Banner } from "../Banner";
import { DeleteQuestion, type Deletion } from "../DeleteQuestion";
import { Label } from "../Label";
import { ListRow } from "../ListRow";
import { Page } from "../Page";
import { Question } from "../Question";
import { Section } from "../Section";
import { TextField } from "../TextField";
import { TitleBar } from "../TitleBar";
import { PlaceChooser } from "./PlaceChooser";
import { deletionOf } from "./SavedList";

/** Sets Home or Work, or changes a saved place. Leaving with unsaved changes asks first. */
export function PlaceEditor({ kind, entry }: { kind: SavedKind; entry?: SavedPlace }): ReactNode {
  const actions = useSelect("places", ({ save, relabel, unsave }) => ({ save, relabel, unsave }));
  const go = useGo();
  const firstLabel = entry?.label ?? defaultLabel(kind);
  const [firstPlace] = useState(usePlace(entry?.placeId));
  const [place, setPlace] = useState<Place | undefined>(firstPlace);
  const [label, setLabel] = useState(firstLabel);
  const [step, setStep] = useState<"choosing" | "editing" | "asking" | "done">(
    place ? "editing" : "choosing",
  );
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const checked = labelSchema.safeParse(label);
  const name = defaultLabel(kind);

  const changed = label !== firstLabel || place !== firstPlace;
  usePreventRemove(changed && step !== "done", () => setStep("asking"));
  useBackButton(step === "choosing" && place !== undefined, () => setStep("editing"));
  const leave = useEffectEvent(go.back);
  useEffect(() => {
    if (step === "done") leave();
  }, [step]);

  if (!place || step === "choosing") {
    const pick = (picked: Place): void => {
      setPlace(picked);
      setStep("editing");
    };
    return (
      <PlaceChooser
        kind={kind}
        onPick={pick}
        onCancel={place ? () => setStep("editing") : go.back}
      />
    );
  }

  function save(): void {
    if (!place || !checked.success) return;
    if (entry && place === firstPlace) actions.relabel(entry.id, checked.data);
    else {
      if (entry) actions.unsave(entry.id);
      actions.save(place, kind, checked.data);
    }
    setStep("done");
  }

  function remove({ id }: SavedPlace): void {
    actions.unsave(id);
    setStep("done");
  }

  return (
    <Page
      scroll
      header={
        <TitleBar
          title={kind === "favourite" ? "Edit place" : `${entry ? "Edit" : "Set"} ${name}`}
        />
      }
      footer={
        <ActionButton kind="primary" label="Save" disabled={!checked.success} onPress={save} />
      }
    >
      <Section title="Label">
        <TextField
          label="Label"
          value={label}
          onChangeText={setLabel}
          onSubmitEditing={save}
          enterKeyHint="done"
        />
        {checked.error ? (
          <Banner icon="warning" text={checked.error.issues[0].message} />
        ) : (
          <Label variant="caption" tone="textDim">
            Up to {MAX_LABEL_LENGTH} characters. It stays on this phone.
          </Label>
        )}
      </Section>
      <Section title="Place">
        <ListRow
          icon={kind}
          title={place.name}
          detail={place.address}
          note="Change"
          onPress={() => setStep("choosing")}
        />
      </Section>
      {entry && (
        <ActionButton
          icon="delete"
          label="Delete"
          onPress={() => setDeletion(deletionOf(entry, () => remove(entry)))}
        />
      )}
      <DeleteQuestion deletion={deletion} onClose={() => setDeletion(null)} />
      {step === "asking" && (
        <Question
          destructive
          icon="edit"
          title="Discard changes?"
          text="What you changed here hasn't been saved."
          confirm={{ label: "Discard", onPress: () => setStep("done") }}
          cancel={{ label: "Keep editing", onPress: () => setStep("editing") }}
        />
      )}
    </Page>
  );
}
