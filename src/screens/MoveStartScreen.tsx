export function MoveStartScreen(): null {
  return null;
}
