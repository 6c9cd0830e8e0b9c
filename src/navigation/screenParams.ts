import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Coordinate } from '../types/geometry';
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
  /** Edits the waypoint with waypointId, or adds one at coordinate. */
  WaypointEditor: EditorParams & ({ waypointId: string } | { coordinate: Coordinate });
  Settings: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}
