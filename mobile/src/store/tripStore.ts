import { z } from "zod";
import { closeTrip, type TripOutcome } from "@/lib/mileage";
import { tripSchema, walletSchema, type Trip } from "@/lib/records";
import { createPersistedStore, type PersistedStore, type StoreContext } from "./persisted";

const schema = z.object({
  /** Oldest first. */
  trips: z.array(tripSchema),
  wallet: walletSchema,
  ownedIconIds: z.array(z.string()),
  /** Null is the default icon. */
  activeIconId: z.string().nullable(),
});

interface TripActions {
  /** Records a planned trip as active. */
  begin(trip: Trip): void;
  /** Closes an active trip and credits it. Does nothing to a trip that is already closed. */
  finish(tripId: string, outcome: TripOutcome): void;
  /** Drops the closed trips that match. The wallet keeps what they earned. */
  forget(matches: (trip: Trip) => boolean): void;
  /** Returns whether the icon was bought. */
  unlockIcon(icon: { id: string; cost: number }): boolean;
  setActiveIcon(iconId: string | null): void;
}

export type TripState = z.infer<typeof schema> & TripActions;

/** Trips, the wallet and icons share a store, so that a credit or an unlock is one write. */
export function createTripStore(context: StoreContext): PersistedStore<TripState> {
  return createPersistedStore<z.infer<typeof schema>, TripActions>(context, {
    name: "trips",
    version: 1,
    schema,
    initial: {
      trips: [],
      wallet: { balance: 0, lifetimeEarned: 0 },
      ownedIconIds: [],
      activeIconId: null,
    },
    actions: (set, get) => ({
      begin: (trip) => set({ trips: [...get().trips, { ...trip, state: "active" }] }),
      finish(tripId, outcome) {
        const { trips, wallet } = get();
        const active = trips.find((trip) => trip.id === tripId && trip.state === "active");
        if (!active) return;
        const closed = closeTrip(active, outcome);
        set({
          trips: trips.map((trip) => (trip === active ? closed : trip)),
          wallet: {
            balance: wallet.balance + closed.mileageEarned,
            lifetimeEarned: wallet.lifetimeEarned + closed.mileageEarned,
          },
        });
      },
      forget: (matches) =>
        set({ trips: get().trips.filter((trip) => trip.state === "active" || !matches(trip)) }),
      unlockIcon({ id, cost }) {
        const { wallet, ownedIconIds } = get();
        if (ownedIconIds.includes(id) || wallet.balance < cost) return false;
        set({
          wallet: { ...wallet, balance: wallet.balance - cost },
          ownedIconIds: [...ownedIconIds, id],
        });
        return true;
      },
      setActiveIcon: (activeIconId) => set({ activeIconId }),
    }),
  });
}
