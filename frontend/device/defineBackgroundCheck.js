import { setApiUrl } from '../services/api';

/**
 * Call it at the top level of the entry point: a launch in the background renders no component.
 *
 * @param {{ apiUrl: string, device: import('./createDevice').Device }} options
 */
export function defineBackgroundCheck({ apiUrl, device }) {
  setApiUrl(apiUrl);
  device.backgroundTask.defineTask(device.pushGateway.runBackgroundCheck);
}
