export function WaypointEditorScreen(): null {
  return null;
}
