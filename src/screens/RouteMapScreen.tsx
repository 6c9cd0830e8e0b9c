export function RouteMapScreen(): null {
  return null;
}
