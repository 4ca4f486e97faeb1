import {createProjectService} from '../../services/projects/projectService';
import {
  searchProjects,
  sortProjects,
} from '../../services/projects/searchProjects';
import {summarizeSteps} from '../../services/storage/projectSummary';
import {createTestContext} from '../support/jobs';
import {createProject, createStep, PROJECT_ID} from '../support/records';

async function createService() {
  const {context, storage} = await createTestContext();
  return {
    projects: createProjectService(context),
    getProject: () => storage.projects.getProject(PROJECT_ID),
  };
}

it('normalizes the whitespace of a title', async () => {
  const {projects, getProject} = await createService();

  projects.renameProject(PROJECT_ID, '  Pay\u00a0an\r\ninvoice ');

  expect(getProject()).toMatchObject({
    title: 'Pay an invoice',
    isTitleEdited: true,
  });
});

it.each([' ', 'x'.repeat(101)])(
  'refuses a title outside the limits (%#)',
  async title => {
    const {projects} = await createService();

    expect(() => projects.renameProject(PROJECT_ID, title)).toThrow(
      expect.objectContaining({code: 'input/invalid'}),
    );
  },
);

it('removes the trim when the range spans the recording', async () => {
  const {projects, getProject} = await createService();
  projects.setTrimRange(PROJECT_ID, {startMs: 1000, endMs: 5000});

  projects.setTrimRange(PROJECT_ID, {startMs: -5, endMs: 99000});

  expect(getProject().trimRange).toBeUndefined();
});

it('refuses a trim that leaves almost nothing', async () => {
  const {projects} = await createService();

  expect(() =>
    projects.setTrimRange(PROJECT_ID, {startMs: 1000, endMs: 1100}),
  ).toThrow(expect.objectContaining({code: 'input/invalid'}));
});

describe('searchProjects', () => {
  const project = createProject({
    title: 'Café order',
    ...summarizeSteps([createStep({title: 'Tap “Straße”'})]),
  });

  it.each(['cafe', ' CAFE\u0301 ', 'strasse order', '"Straße"'])(
    'finds the project for %j',
    query => {
      expect(searchProjects([project], query)).toEqual([project]);
    },
  );

  it('requires every word', () => {
    expect(searchProjects([project], 'cafe refund')).toEqual([]);
  });
});

it('sorts titles in natural order', () => {
  const projects = ['Part 10', 'part 2', 'Äpfel'].map(title =>
    createProject({title}),
  );

  expect(
    sortProjects(projects, 'title', 'de-DE').map(project => project.title),
  ).toEqual(['Äpfel', 'part 2', 'Part 10']);
});
