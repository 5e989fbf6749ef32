/**
 * Android starts its permission activity even for a permission that is already granted. React Native reports that as
 * the app going to the background, which would stop the camera and end its lock.
 */
export async function requestUnlessGranted(getPermission, requestPermission) {
    const permission = await getPermission();
    return permission.granted ? permission : requestPermission();
}
