import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import type {Project} from '../../models';
import {createProject, createStep} from '../support/records';
import {pressButton, pressByRole, renderApp} from '../support/renderApp';

const INVOICE = createProject({
  id: 'invoice',
  title: 'Download an invoice',
  createdAt: '2026-03-02T10:00:00.000Z',
  durationMs: 48000,
});
const CARD = createProject({
  id: 'card',
  title: 'Change your card',
  createdAt: '2026-03-01T10:00:00.000Z',
  durationMs: 114000,
});

function renderProjects(projects: Project[] = [INVOICE, CARD]) {
  return renderApp({
    seedData: ({storage}) => projects.forEach(storage.projects.saveProject),
  });
}

function getRowTitles() {
  return screen
    .queryAllByTestId('project-row')
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

function requestDeletion({title}: Project) {
  fireEvent(
    screen.getByRole('button', {name: new RegExp(title)}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'delete'}},
  );
}

it('opens Record from the empty state', async () => {
  await renderApp();

  await pressButton('Record');

  expect(screen.getByRole('tab', {name: 'Record'})).toBeSelected();
});

it('lists the newest project first', async () => {
  await renderProjects([CARD, INVOICE]);

  expect(getRowTitles()).toEqual([INVOICE.title, CARD.title]);
});

it.each(['Oldest first', 'Title, A to Z', 'Longest first'])(
  'sorts by "%s"',
  async orderLabel => {
    await renderProjects();

    await pressButton('Sort projects');
    await pressByRole('radio', orderLabel);

    expect(getRowTitles()).toEqual([CARD.title, INVOICE.title]);
  },
);

it.each<[Partial<Project>, string]>([
  [{status: 'ready'}, 'Ready'],
  [{status: 'ready', suggestedMaskCount: 2}, '2 to review'],
  [{status: 'recording'}, 'Recording'],
  [{status: 'importing'}, 'Importing'],
  [{status: 'processing'}, 'Processing'],
  [{status: 'failed'}, 'Failed'],
])('shows a project with %j as "%s"', async (fields, badgeLabel) => {
  await renderProjects([createProject(fields)]);

  expect(screen.getByText(badgeLabel)).toBeVisible();
});

it('totals the projects below the list', async () => {
  await renderProjects([
    {...INVOICE, stepCount: 6},
    {...CARD, stepCount: 11},
  ]);

  expect(screen.getByText('2 projects')).toBeVisible();
  expect(screen.getByText(/^17 steps · 2:42 recorded/)).toBeVisible();
});

it('mounts only the first rows of 500 projects', async () => {
  await renderProjects(
    range(500).map(index => createProject({id: `project${index}`})),
  );

  expect(screen.getByText('500 projects')).toBeOnTheScreen();
  expect(getRowTitles().length).toBeLessThan(30);
});

describe('search', () => {
  it('finds a project by the text of a step', async () => {
    const {user} = await renderApp({
      seedData({storage}) {
        [INVOICE, CARD].forEach(storage.projects.saveProject);
        storage.steps.saveRecords(CARD.id, [
          createStep({projectId: CARD.id, title: 'Tap “Wallet”'}),
        ]);
      },
    });

    await user.type(screen.getByRole('searchbox'), 'wallet');

    expect(getRowTitles()).toEqual([CARD.title]);
  });

  it('shows a query without results as typed', async () => {
    const {user} = await renderProjects();

    await user.paste(screen.getByRole('searchbox'), '<b>{{x}}$t(common.back)');

    expect(
      screen.getByText('“<b>{{x}}$t(common.back)”', {exact: false}),
    ).toBeVisible();
  });

  it('returns to the whole list from a query without results', async () => {
    const {user} = await renderProjects();
    await user.paste(screen.getByRole('searchbox'), 'refund');

    await pressButton('Show all projects');

    expect(getRowTitles()).toHaveLength(2);
  });
});

describe('deletion', () => {
  it('deletes a project after the prompt', async () => {
    await renderProjects();

    requestDeletion(CARD);
    await pressButton('Delete');

    await screen.findByText('1 project');
    expect(getRowTitles()).toEqual([INVOICE.title]);
  });

  it('keeps the project when the prompt is cancelled', async () => {
    await renderProjects();

    requestDeletion(CARD);
    await pressButton('Cancel');

    expect(getRowTitles()).toHaveLength(2);
  });
});

describe('a corrupt project record', () => {
  async function relaunchWithCorruptRecord() {
    const {fakes} = await renderProjects();
    fakes.platform.keyValueStore.setString(`project/${CARD.id}`, '{');
    screen.unmount();
    return renderApp({fakes});
  }

  it('is reported while the other projects are listed', async () => {
    await relaunchWithCorruptRecord();

    expect(screen.getByText('A project can’t be opened')).toBeVisible();
    expect(getRowTitles()).toEqual([INVOICE.title]);
  });

  it('is deleted on request', async () => {
    const {fakes} = await relaunchWithCorruptRecord();

    await pressButton('Delete');
    await screen.findByText('Delete the damaged project?');
    await pressButton('Delete');

    expect(
      fakes.platform.keyValueStore.getString(`project/${CARD.id}`),
    ).toBeUndefined();
  });
});

it('opens Record from the row of the running recording', async () => {
  await renderApp({seedData: ({recording}) => recording.startRecording()});

  await pressButton(/, Recording, /);

  expect(await screen.findByText('Recording in progress')).toBeVisible();
});
