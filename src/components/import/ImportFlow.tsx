export function ImportFlow(): null {
  return null;
}
