import { useSafeAreaInsets } from "@iternio/react-native-auto-play";
import { useMemo, type ReactNode } from "react";
import { createStore, useStore } from "zustand";
import type { CarScreen } from "@/lib/car/screen";
import { createAutoPlayCar } from "@/services/car/autoPlay";
import type { CarDisplay } from "@/services/car/types";
import type { Runtime } from "@/services/runtime";
import { WorldScope } from "../WorldScope";
import { CarMap } from "./CarMap";

/**
 * CarPlay and Android Auto, with the world's map under their controls. The runtime is built from
 * the services, this one among them, so it is asked for only once a car draws.
 */
export function createNativeCar(getRuntime: () => Runtime): CarDisplay {
  const shown = createStore<CarScreen | null>(() => null);

  function Surface(): ReactNode {
    const screen = useStore(shown);
    const { top, right, bottom, left } = useSafeAreaInsets();
    const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
    return (
      <WorldScope runtime={getRuntime()}>
        {screen && <CarMap screen={screen} padding={padding} />}
      </WorldScope>
    );
  }

  const car = createAutoPlayCar({
    Surface,
    onError: (error) => getRuntime().services.crashReports.report(error),
  });
  return {
    ...car,
    show(view) {
      shown.setState(view.screen, true);
      car.show(view);
    },
  };
}
