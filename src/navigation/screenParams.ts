import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Waypoint } from '../types/route';
import type { MapStyleId } from '../types/settings';

/** An editor shows the route on the map style that Route Map had when it opened. */
interface EditorParams {
  routeId: string;
  styleId: MapStyleId;
}

export type ScreenParams = {
  Library: undefined;
  RouteMap: { routeId: string };
  Trim: EditorParams;
  Split: EditorParams;
  MoveStart: EditorParams;
  /** Edits the waypoint, or adds it when the route has none with its id. */
  WaypointEditor: EditorParams & { waypoint: Waypoint };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}
