import {
  createContext,
  useContext,
  useLayoutEffect,
  useReducer,
  type Dispatch,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { layout } from "../layout";
import { outOfReach } from "../outOfReach";

const CoverContext = createContext<Dispatch<1 | -1>>(() => undefined);

/** Puts the screens out of reach for as long as the caller is mounted. */
export function useCoverScreens(): void {
  const addCovers = useContext(CoverContext);
  useLayoutEffect(() => {
    addCovers(1);
    return () => addCovers(-1);
  }, [addCovers]);
}

/** Draws overlays above the screens. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [covers, addCovers] = useReducer((count: number, more: 1 | -1) => count + more, 0);
  return (
    <CoverContext value={addCovers}>
      <Portal.Host>
        <View {...outOfReach(covers > 0)} style={layout.fill}>
          {children}
        </View>
      </Portal.Host>
    </CoverContext>
  );
}
