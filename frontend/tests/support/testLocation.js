/**
 * Creates a mock location adapter. With a `position`, permission is granted unless `permission` says otherwise.
 *
 * @param {object} [options]
 * @param {import('../../device/permissionState').PermissionState} [options.promptResult] The user's answer to the prompt.
 */
export function createTestLocation({
  position,
  permission = position ? 'granted' : 'undecided',
  promptResult = 'granted',
  isServiceEnabled = true,
} = {}) {
  const getPermission = jest.fn(async () => permission);
  return {
    getPermission,
    requestPermission: jest.fn(async () => {
      getPermission.mockResolvedValue(promptResult);
    }),
    isServiceEnabled: jest.fn(async () => isServiceEnabled),
    getPosition: jest.fn(async () => position),
    openAppSettings: jest.fn(),
    openServiceSettings: jest.fn(),
  };
}
