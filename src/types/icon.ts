import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

/** An Ionicons name, or a Material Design Icons name with the prefix `mdi:`. */
export type IconName = IoniconsIconName | `mdi:${MaterialDesignIconsIconName}`;
