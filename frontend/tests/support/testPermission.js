/**
 * Creates the permission methods of a mock adapter.
 *
 * @param {import('../../device/permissions').PermissionState} permission
 * @param {import('../../device/permissions').PermissionState} [promptResult] The state after a request.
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
