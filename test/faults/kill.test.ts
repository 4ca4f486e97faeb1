import {
  inspectStoredData,
  relaunchApp,
  runWithFaultAtEachMutation,
  SCENARIOS,
} from './scenarios';

/** A killed process writes nothing more, its cleanup code included. */
function simulateKill() {
  throw new Error('process is killed');
}

beforeEach(() => expect.hasAssertions());

it.each(['recording', 'import', 'repair', 'export'])(
  'keeps exactly one recording, and no orphan, after a kill at any point of %s',
  async name => {
    for await (const {fakes, faultIndex} of runWithFaultAtEachMutation(
      SCENARIOS[name],
      simulateKill,
    )) {
      const data = await inspectStoredData(await relaunchApp(fakes));

      expect({faultIndex, ...data}).toEqual({
        faultIndex,
        recordingCount: 1,
        projectStatuses: expect.not.arrayContaining(['failed']),
        stuckStatuses: [],
        orphanPaths: [],
        orphanKeys: [],
      });
    }
  },
);

it('keeps or deletes the whole project after a kill at any point of deletion', async () => {
  for await (const {fakes} of runWithFaultAtEachMutation(
    SCENARIOS.deletion,
    simulateKill,
  )) {
    const data = await inspectStoredData(await relaunchApp(fakes));

    expect(data).toMatchObject({
      recordingCount: data.projectStatuses.length,
      orphanPaths: [],
      orphanKeys: [],
    });
  }
});
