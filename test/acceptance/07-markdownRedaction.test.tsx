import {readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {recordWithDesktopApp} from '../support/renderDesktopApp';

it('writes a spoken phone number as “[redacted]” in the Markdown report', async () => {
  const {services, project, exportFormat} = await recordWithDesktopApp();
  const spokenTexts = services.storage.transcriptSegments
    .listRecords(project.id)
    .map(segment => segment.text);

  const paths = await exportFormat('Markdown', 'Export without hiding');

  const report = readFileSync(
    paths.find(path => basename(path) === 'report.md'),
    'utf8',
  );
  expect(spokenTexts).toContain('If it fails, call me on 617-555-0164.');
  expect(report).toContain('If it fails, call me on [redacted].');
  expect(report).not.toMatch(/617|555|0164/);
});
