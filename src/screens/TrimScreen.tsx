export function TrimScreen(): null {
  return null;
}
