import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { StandInCar } from "../car/standInCar";
import type { Rig } from "../rig";
import { STORE_BEHAVIOURS, TEST_ACCOUNTS, type TestAccount } from "../standIns/fakeBilling";
import { ControlGroup, Pill, PillRow } from "./parts";

function capitalised(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

function CarSwitch({ car }: { car: StandInCar }): ReactNode {
  const connected = useStore(car.store, (state) => state.connected);
  return (
    <Pill label="Car display" on={connected} onPress={connected ? car.disconnect : car.connect} />
  );
}

export function ServiceControls({
  rig: { panel, billing, car, runtime },
}: {
  rig: Rig;
}): ReactNode {
  const offline = useStore(panel, (state) => state.offline);
  const { behaviour, restorable } = useStore(billing.store);

  function signIn(account: TestAccount): void {
    billing.signIn(account);
    void runtime.subscription.refresh();
  }

  return (
    <>
      <ControlGroup title="Connections">
        <PillRow>
          <Pill
            label="Offline"
            on={offline}
            onPress={() => panel.setState({ offline: !offline })}
          />
          {car && <CarSwitch car={car} />}
        </PillRow>
      </ControlGroup>
      <ControlGroup title="App store">
        <PillRow label="Account">
          {TEST_ACCOUNTS.map((account) => (
            <Pill key={account} label={capitalised(account)} onPress={() => signIn(account)} />
          ))}
          <Pill
            label="Has a purchase to restore"
            on={restorable}
            onPress={() => billing.store.setState({ restorable: !restorable })}
          />
        </PillRow>
        <PillRow label="Checkout">
          {STORE_BEHAVIOURS.map((next) => (
            <Pill
              key={next}
              label={capitalised(next)}
              on={next === behaviour}
              onPress={() => billing.store.setState({ behaviour: next })}
            />
          ))}
        </PillRow>
      </ControlGroup>
    </>
  );
}
