/** Permissions are granted unless localStorage has a key such as `denyPermission.camera`. */
export function isPermissionGranted(name: 'camera' | 'library' | 'notifications'): boolean {
  return localStorage.getItem(`denyPermission.${name}`) === null;
}
