/**
 * Returns the adapter's permission, prompting only if the user has never answered. Android's prompt sends the app to
 * the background, so prompting on every return to the foreground would loop.
 */
export async function resolvePermission(adapter) {
    const permission = await adapter.getPermission();
    return permission.status === 'undetermined' ? adapter.requestPermission() : permission;
}
