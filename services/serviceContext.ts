import type {PlatformServices} from './interfaces';
import type {JobRunner} from './jobs/jobRunner';
import type {Storage} from './storage';

/** What every feature service is created from. */
export type ServiceContext = {
  platform: PlatformServices;
  storage: Storage;
  jobs: JobRunner;
};
