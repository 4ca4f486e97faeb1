import path from 'node:path';
import {
  broadcastSidecarSchema,
  ERROR_CODES,
  stopReasonSchema,
} from '../../../models';
import {findCaptures, listFiles, readText} from './iosFiles';

const captureSettingsSource = readText(
  'Core/Sources/Capture/CaptureSettings.swift',
);

it('rejects only with error codes that TypeScript knows', () => {
  const swiftCodes = findCaptures(
    readText('Core/Sources/Common/AppError.swift'),
    /case \w+ = "(.+)"/g,
  );

  expect(swiftCodes).not.toHaveLength(0);
  expect(ERROR_CODES).toEqual(expect.arrayContaining(swiftCodes));
});

it('has the same stop reasons as TypeScript', () => {
  expect(findCaptures(captureSettingsSource, /case (\w+)$/gm)).toEqual(
    stopReasonSchema.options,
  );
});

it.each([
  ['maxDurationMs', 'MAX_CAPTURE_DURATION_MS'],
  ['minFreeBytes', 'MIN_CAPTURE_FREE_BYTES'],
])('falls back to a %s equal to %s', (fieldName, constantName) => {
  const [, swiftLiteral] = captureSettingsSource.match(
    `${fieldName}: ([\\d_]+)`,
  );
  const [, factors] = readText('../services/capture/prepareCapture.ts').match(
    `${constantName} = (.+);`,
  );
  const expectedValue = factors
    .split('*')
    .reduce((product, factor) => product * Number(factor), 1);

  expect(Number(swiftLiteral.replaceAll('_', ''))).toBe(expectedValue);
});

it('parses every field of the sidecar that the Swift test writes', () => {
  const sidecar = JSON.parse(readText('../test/native/ios/sidecar.json'));

  expect(broadcastSidecarSchema.parse(sidecar)).toEqual({
    ...sidecar,
    startedAt: new Date(Date.UTC(2027, 0, 15, 8, 0, 0)),
    endedAt: new Date(Date.UTC(2027, 0, 15, 8, 1, 30)),
  });
});

it('runs every vector file in the Swift tests', () => {
  const vectorNames = listFiles(['../test/vectors'], /\.json$/).map(filePath =>
    path.basename(filePath, '.json'),
  );

  expect(
    findCaptures(
      readText('Core/Tests/VectorTests.swift'),
      /readVectors\("(\w+)"/g,
    ).sort(),
  ).toEqual(vectorNames);
});
