/** For a form's values, which are plain JSON with their fields in a fixed order. */
export function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}
