import {readFileSync} from 'node:fs';
import {Socket} from 'node:net';
import {unzipSync} from 'fflate';
import {mockNetwork} from '../support/mockNetwork';
import {recordWithDesktopApp} from '../support/renderDesktopApp';

const RECORDED_TAP_COUNT = 2;

const calledApiNames = mockNetwork();

it('records, processes and exports a complete ZIP without any network call', async () => {
  const {project, exportFormat} = await recordWithDesktopApp();

  const [zipPath] = await exportFormat(
    'ZIP support package',
    'Hide all and export',
  );

  const entries = unzipSync(readFileSync(zipPath));
  const readEntry = (name: string) => Buffer.from(entries[name]).toString();
  const names = Object.keys(entries).sort();
  expect(project.stepCount).toBeGreaterThanOrEqual(RECORDED_TAP_COUNT);
  expect(names).toEqual([
    'guide.html',
    'manifest.json',
    'manual.pdf',
    'report.md',
    ...Array(project.stepCount).fill(
      expect.stringMatching(/^screenshots\/.+\.png$/),
    ),
    'video.mp4',
  ]);
  expect(readEntry('guide.html')).toMatch(/^<!doctype html>/i);
  expect(JSON.parse(readEntry('manifest.json'))).toMatchObject({
    masksApplied: true,
  });
  expect(readEntry('manual.pdf').slice(0, 4)).toBe('%PDF');
  expect(readEntry('report.md')).toContain('Billing');
  expect(readEntry('video.mp4').slice(4, 8)).toBe('ftyp');
  expect(calledApiNames).toEqual([]);
});

it.each([
  ['fetch', () => fetch('')],
  ['XMLHttpRequest', () => new XMLHttpRequest()],
  ['WebSocket', () => new WebSocket('')],
  ['Socket.connect', () => new Socket().connect(undefined)],
])('would detect a call to %s', (apiName, callApi) => {
  expect(callApi).toThrow('must not be called');

  expect(calledApiNames).toEqual([apiName]);
});
