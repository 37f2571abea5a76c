import { createTestPermissionMethods } from './testPermission';

/** Creates a mock location adapter. With a `position`, permission is granted unless `permission` says otherwise. */
export function createTestLocation({
  position,
  permission = position ? 'granted' : 'undecided',
  promptResult,
  isServiceEnabled = true,
} = {}) {
  return {
    ...createTestPermissionMethods(permission, promptResult),
    isServiceEnabled: jest.fn(async () => isServiceEnabled),
    getPosition: jest.fn(async () => position),
    openServiceSettings: jest.fn(),
  };
}
