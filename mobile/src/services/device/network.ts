import { addNetworkStateListener } from "expo-network";
import type { Network } from "../types";

/** Reports the link alone: an API on a private network answers with no internet. */
export const network: Network = {
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
