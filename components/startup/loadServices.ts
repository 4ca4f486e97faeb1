import {startServices, type AppServices} from '../../services';
import type {PlatformServices} from '../../services/interfaces';

const servicesByPlatform = new WeakMap<
  PlatformServices,
  Promise<AppServices>
>();

/**
 * Starts the services once per `platform`; a call after a failed start tries again.
 * Android remounts the app when it recreates the activity, while recordings and jobs keep running.
 */
export function loadServices(platform: PlatformServices): Promise<AppServices> {
  const services =
    servicesByPlatform.get(platform) ??
    startServices(platform).catch(error => {
      servicesByPlatform.delete(platform);
      throw error;
    });
  servicesByPlatform.set(platform, services);
  return services;
}
