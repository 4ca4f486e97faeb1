import {createFakePlatform} from '../../dev/fakes';
import {runCaptureChecks} from '../../services/capture/captureChecks';

async function getCheck(key, state, isMicrophoneEnabled = true) {
  const checks = await runCaptureChecks(
    createFakePlatform({state}).platform,
    isMicrophoneEnabled,
  );
  return checks.find(check => check.key === key);
}

it.each([
  [499e6, 'fail'],
  [500e6, 'warn'],
  [1999e6, 'warn'],
  [2000e6, 'pass'],
])('rates %d free bytes as %s', async (freeBytes, result) => {
  expect(await getCheck('storage', {freeBytes})).toMatchObject({result});
});

it.each([
  [true, 'warn'],
  [false, 'pass'],
])(
  'rates a denied microphone, with narration %s, as %s',
  async (isMicrophoneEnabled, result) => {
    expect(
      await getCheck(
        'micPermission',
        {permissions: {microphone: 'blocked', photos: 'granted'}},
        isMicrophoneEnabled,
      ),
    ).toMatchObject({result});
  },
);

it('only warns about denied photo access', async () => {
  expect(
    await getCheck('photoPermission', {
      permissions: {microphone: 'granted', photos: 'blocked'},
    }),
  ).toMatchObject({result: 'warn'});
});

it.each(['restricted', 'busy', 'broadcasting'])(
  'fails while screen recording is %s',
  async captureAvailability => {
    expect(await getCheck('replayKit', {captureAvailability})).toMatchObject({
      result: 'fail',
    });
  },
);

it('fails on a device that cannot capture its screen', async () => {
  expect(await getCheck('device', {canCaptureScreen: false})).toMatchObject({
    result: 'fail',
  });
});
