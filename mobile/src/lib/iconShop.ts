export interface AppIcon {
  id: string;
  name: string;
  cost: number;
  owned: boolean;
  active: boolean;
}

/** The catalogue as this user has it. The free icon is the default, and is always owned. */
export function shopIcons(
  catalogue: readonly Pick<AppIcon, "id" | "name" | "cost">[],
  ownedIds: readonly string[],
  activeId: string | null,
): AppIcon[] {
  return catalogue.map(({ id, name, cost }) => ({
    id,
    name,
    cost,
    owned: cost === 0 || ownedIds.includes(id),
    active: activeId === null ? cost === 0 : id === activeId,
  }));
}
