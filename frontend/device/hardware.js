import * as Device from 'expo-device';

export const hardware = {
  /** The model, and not the phone's own name, which often contains its owner's. */
  getModelName: () => Device.modelName || Device.osName,
};
