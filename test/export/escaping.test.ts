import {escape as escapeHtml, unescape as unescapeHtml} from 'es-toolkit';
import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import {escapeMarkdown} from '../../services/export/documents/escapeMarkdown';
import {
  getExportFileName,
  getScreenshotFileName,
} from '../../services/export/fileNames';
import {setUpExports} from '../support/exports';
import {createStep} from '../support/records';
import {PROPERTY_OPTIONS} from './arbitraries';

const SYNTAX_FRAGMENTS = [
  ...'\\`*_~<>&|$#[]()!:-+=."\'/ a1\n',
  ...[
    '<script>',
    '</p>',
    '<!--',
    '&amp;',
    '](',
    '[a]',
    '../',
    '```',
    '---',
    '1. ',
    '    ',
  ],
  ...['http://a.com/', 'www.a.com', '{{number}}', '$t(a)', '中', '😀'],
];

const userTexts = fc
  .array(fc.constantFrom(...SYNTAX_FRAGMENTS), {minLength: 1, maxLength: 6})
  .map(fragments => fragments.join('').trim())
  .filter(Boolean);

const markdown = new MarkdownIt({html: true, linkify: true});

function collapseSpace(text: string) {
  return text.replace(/\s+/g, ' ').trim();
}

function getVisibleText(html: string) {
  return collapseSpace(unescapeHtml(html.replace(/<[^>]*>/g, '')));
}

function listTagNames(html: string) {
  return html.match(/<[/!]?[\w-]*/g);
}

async function exportWithText(
  format: 'html' | 'pdf' | 'markdown',
  text: string,
) {
  const {exportText} = await setUpExports({
    project: {title: text},
    steps: [createStep({title: text, instruction: text})],
  });
  return exportText(format);
}

describe('Markdown', () => {
  const options = {...PROPERTY_OPTIONS, numRuns: 2000};

  it('displays any paragraph literally', () => {
    fc.assert(
      fc.property(userTexts, text => {
        expect(getVisibleText(markdown.render(escapeMarkdown(text)))).toBe(
          collapseSpace(text),
        );
      }),
      options,
    );
  });

  it('displays any heading literally', () => {
    fc.assert(
      fc.property(userTexts.map(collapseSpace), text => {
        expect(
          getVisibleText(markdown.render(`# ${escapeMarkdown(text)}`)),
        ).toBe(text);
      }),
      options,
    );
  });

  it('leaves ordinary text and the redaction marker unchanged', () => {
    const text = 'Call [redacted] (after 9:30), then tap “Sign-in”.';

    expect(escapeMarkdown(text)).toBe(text);
  });

  it('escapes the title, the step title and the instruction of a report', async () => {
    const text = '# <script>"a"</script> `b` | [c](../d)';

    const html = markdown.render(await exportWithText('markdown', text));

    expect(getVisibleText(html).split(text)).toHaveLength(4);
  });
});

describe.each(['html', 'pdf'] as const)('%s', format => {
  const options = {...PROPERTY_OPTIONS, numRuns: 40};

  it('gains no element from user text', async () => {
    const expectedTagNames = listTagNames(
      await exportWithText(format, 'Plain'),
    );

    await fc.assert(
      fc.asyncProperty(userTexts, async text => {
        expect(listTagNames(await exportWithText(format, text))).toEqual(
          expectedTagNames,
        );
      }),
      options,
    );
  });

  it('keeps user text whole inside alt text', async () => {
    await fc.assert(
      fc.asyncProperty(userTexts.map(collapseSpace), async text => {
        expect(await exportWithText(format, text)).toContain(
          `alt="Whole screen for step 1 – ${escapeHtml(text)}"`,
        );
      }),
      options,
    );
  });
});

describe('file names', () => {
  it.each([
    ['Change your payment card', 'change-your-payment-card-manual.pdf'],
    ['../../etc/passwd', 'etc-passwd-manual.pdf'],
    ['50% off? #1', '50-off-1-manual.pdf'],
    ['Zahlung ändern', 'zahlung-ändern-manual.pdf'],
    ['更改付款卡', '更改付款卡-manual.pdf'],
    ['🎉', 'manual.pdf'],
    [
      'Change the payment card of your personal workspace',
      'change-the-payment-card-of-your-personal-manual.pdf',
    ],
  ])('names the manual of “%s” %s', (title, expectedName) => {
    expect(getExportFileName({title, language: 'en-US'}, 'pdf')).toBe(
      expectedName,
    );
  });

  it('pads screenshot numbers so that they sort', () => {
    expect(getScreenshotFileName({number: 7, title: 'Tap “Save”'}, 120)).toBe(
      '007-tap-save.png',
    );
  });

  it('holds only letters, digits and hyphens for any title', () => {
    const titles = fc.oneof(
      userTexts,
      fc.string({unit: 'binary', maxLength: 100}),
    );
    fc.assert(
      fc.property(titles, title => {
        expect(getExportFileName({title, language: 'en-US'}, 'zip')).toMatch(
          /^[\p{L}\p{M}\p{Nd}-]+\.zip$/u,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays under 255 bytes', () => {
    const name = getExportFileName(
      {title: '𠮷'.repeat(100), language: 'it-IT'},
      'zip',
    );

    expect(Buffer.byteLength(name)).toBeLessThan(255);
  });
});
