/**
 * Creates the permission methods of a mock adapter.
 *
 * @param {import('../../device/permissionState').PermissionState} permission
 * @param {import('../../device/permissionState').PermissionState} [promptResult] The state after a request.
 */
export function createTestPermissionMethods(
  permission,
  promptResult = permission === 'blocked' ? 'blocked' : 'granted',
) {
  const getPermission = jest.fn(async () => permission);
  return {
    getPermission,
    requestPermission: jest.fn(async () => {
      getPermission.mockResolvedValue(promptResult);
      return promptResult;
    }),
    openAppSettings: jest.fn(),
  };
}
