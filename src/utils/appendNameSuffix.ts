import { MAX_ROUTE_NAME_LENGTH } from '../constants/limits';
import { truncateText } from './truncateText';

/** Shortens the name of a route or segment group where it leaves no room for suffix. */
export function appendNameSuffix(name: string, suffix: string): string {
  return truncateText(name, MAX_ROUTE_NAME_LENGTH - suffix.length) + suffix;
}
