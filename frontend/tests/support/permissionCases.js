/** Declares the cases of every adapter that needs a permission. `loadAdapter` takes the initial PermissionState. */
export function testPermissionCases(loadAdapter) {
  it.each(['granted', 'undecided', 'denied', 'blocked'])('reads the permission "%s"', async (permission) => {
    expect(await loadAdapter(permission).getPermission()).toBe(permission);
  });

  it.each([
    ['undecided', 'granted'],
    ['denied', 'granted'],
    ['blocked', 'blocked'],
  ])('goes from "%s" to "%s" at a request that the user would accept', async (permission, expectedPermission) => {
    const adapter = loadAdapter(permission);

    expect(await adapter.requestPermission()).toBe(expectedPermission);
    expect(await adapter.getPermission()).toBe(expectedPermission);
  });
}
