export const FILE_URL_PREFIX = 'file://';

export function encodeFileUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Returns the path of an iOS file URL. /var is a link to /private/var, and react-native-fs reports
 * the app's directories under /var, so the result can be compared with them.
 */
export function decodeFileUrl(url: string): string {
  const path = decodeURIComponent(url.slice(FILE_URL_PREFIX.length));
  return path.replace(/^\/private\/var\//, '/var/');
}
