/**
 * Returns the adapter's permission, prompting only if the user has never answered. Android's prompt sends the app to
 * the background, so prompting on every return to the foreground would loop.
 */
export async function resolvePermission(adapter) {
    const permission = await adapter.getPermission();
    return permission.status === 'undetermined' ? adapter.requestPermission() : permission;
}

/**
 * Android starts its permission activity even for a permission that is already granted. React Native reports that as
 * the app going to the background, which would stop the camera and end its lock.
 */
export async function requestUnlessGranted(getPermission, requestPermission) {
    const permission = await getPermission();
    return permission.granted ? permission : requestPermission();
}
