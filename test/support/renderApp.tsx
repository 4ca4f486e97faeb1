import {
  act,
  cleanup,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../../App';
import {loadServices} from '../../components/startup/loadServices';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../../dev/fakes';
import type {AppServices} from '../../services';
import type {PlatformComponents} from '../../services/interfaces';
import {recordProject} from './services';
import {testComponents} from './testComponents';

export const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
export const TABLET_WINDOW = {width: 1180, height: 820, scale: 2, fontScale: 1};

export type RenderAppOptions = FakePlatformOptions & {
  window?: typeof PHONE_WINDOW;
  components?: Partial<PlatformComponents>;
  /** The device of an earlier render, to launch the app again over its stored data. */
  fakes?: FakePlatform;
  /** Runs after the services have started and before the first render. */
  seedData?(services: AppServices, fakes: FakePlatform): unknown;
};

const launchedApps: {fakes: FakePlatform; services: AppServices}[] = [];

// Work that a test leaves running would slow the next test, or outlive the environment.
afterEach(async () => {
  cleanup();
  for (const {fakes, services} of launchedApps.splice(0)) {
    fakes.state.behaviors = {};
    await Promise.all(
      services.storage.projects
        .listProjects()
        .map(({id}) => services.jobs.cancelJobs(id)),
    );
  }
});

/** Presses the element with `role` and `name` once it exists and is enabled. */
export async function pressByRole(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function openTab(name: string) {
  return pressByRole('tab', name);
}

/** Renders the whole app over fakes, and resolves once Projects is visible. */
export async function renderApp({
  window = PHONE_WINDOW,
  components,
  seedData,
  ...options
}: RenderAppOptions = {}) {
  Dimensions.set({window, screen: window});
  const fakes = options.fakes ?? createFakePlatform(options);
  // Services start once per platform object, so a copy makes this render a new launch.
  const platform = {...fakes.platform};
  const services = await loadServices(platform);
  launchedApps.push({fakes, services});
  await seedData?.(services, fakes);
  render(
    <App platform={platform} components={{...testComponents, ...components}} />,
  );
  await screen.findAllByRole('tab');
  return {
    fakes,
    services,
    user: userEvent.setup(),
    waitUntilIdle: () => act(() => services.jobs.waitUntilIdle()),
  };
}

type ProjectOptions = Omit<RenderAppOptions, 'seedData'> & {
  /** Runs after processing has ended and before the first render. */
  seedProject?(
    services: AppServices,
    projectId: string,
    fakes: FakePlatform,
  ): unknown;
};

/** Renders the app with one narrated recording processed, and opens its Project Detail. */
export async function renderAppWithProject({
  seedProject,
  ...options
}: ProjectOptions = {}) {
  let projectId = '';
  const app = await renderApp({
    ...options,
    async seedData(services, fakes) {
      services.storage.settings.updateSettings({isMicrophoneEnabled: true});
      projectId = await recordProject(services);
      await services.jobs.waitUntilIdle();
      await seedProject?.(services, projectId, fakes);
    },
  });
  const {title} = app.services.storage.projects.getProject(projectId);
  await app.user.press(await screen.findByText(title));
  return {...app, projectId};
}
