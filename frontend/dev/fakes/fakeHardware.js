export const fakeHardware = { getModelName: () => 'Pixel 9' };
