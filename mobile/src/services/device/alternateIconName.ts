/** An icon's name in the native projects, which need PascalCase: "neon-sun" is "NeonSun". */
export function alternateIconName(iconId: string): string {
  return iconId.replace(/(?:^|-)(\w)/g, (_, initial: string) => initial.toUpperCase());
}
