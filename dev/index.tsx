import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { startCar } from "@/services/car/startCar";
import { createRig } from "./rig";
import { Workbench } from "./shell/Workbench";

const rig = createRig();
// For the browser's console, the browser tests and the screenshots.
Object.assign(globalThis, { elseway: rig });

startCar(rig.runtime);
registerRootComponent(() => <Workbench rig={rig} />);
