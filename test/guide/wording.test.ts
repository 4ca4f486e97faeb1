import fc from 'fast-check';
import {LANGUAGE_TAGS} from '../../models';
import {
  refineInstructionByRules,
  refineTitleByRules,
} from '../../services/guide/wording/fallbackWording';
import {refineStepText} from '../../services/guide/wording/refineStepText';

describe('refineInstructionByRules', () => {
  it.each([
    ['en-US', 'um so you need to, uh, click on “Save”', 'Tap “Save”.'],
    ['de-DE', 'also äh jetzt tippen wir auf „Sichern“', 'Tippe auf „Sichern“.'],
    ['es-ES', 'bueno, eh, ahora vamos a tocar «Guardar»', 'Toca «Guardar».'],
    ['fr-FR', 'alors euh j’appuie sur « Valider »', 'Appuyez sur « Valider ».'],
    ['it-IT', 'allora ehm apriamo le impostazioni', 'Apri le impostazioni.'],
    ['nl-NL', 'nou eh dan tikken we op ‘Foto’s’', 'Tik op ‘Foto’s’.'],
  ] as const)(
    'turns %s speech into an instruction',
    (language, text, expected) => {
      expect(refineInstructionByRules(text, language)).toBe(expected);
    },
  );

  it('moves a leading location behind the imperative', () => {
    expect(
      refineInstructionByRules(
        'On the “Account” screen, tap “Billing”.',
        'en-US',
      ),
    ).toBe('Tap “Billing” on the “Account” screen.');
  });

  it('applies sentence case to uppercase text', () => {
    expect(refineInstructionByRules('OPEN THE “VPN” PAGE', 'en-US')).toBe(
      'Open the “VPN” page.',
    );
  });

  it.each([
    ['a quoted label with filler words', 'Tap “um, so  actually”.'],
    ['line breaks', 'Tap “A”.\nTap “B”.'],
    ['a statement', 'You get a receipt by post.'],
    ['a brand name', 'iPhone users see a second prompt.'],
    ['an abbreviation', 'Enter a name, e.g. your own.'],
    ['an address that starts like a filler', 'Send it to um@example.com.'],
    ['a condition', 'If it fails, tap “Retry”.'],
  ])('keeps %s', (_, text) => {
    expect(refineInstructionByRules(text, 'en-US')).toBe(text);
  });

  it('keeps an instruction that a final period would make too long', () => {
    const text = 'Word '.repeat(199) + 'Words';

    expect(refineInstructionByRules(text, 'en-US')).toBe(text);
  });
});

describe('refineTitleByRules', () => {
  it.each([
    ['billing', 'Select “Billing”'],
    ['now we open the menu.', 'Open the menu'],
    ['Save', 'Save'],
    ['um', 'um'],
  ])('refines %j to %j', (title, expected) => {
    expect(refineTitleByRules(title, 'en-US')).toBe(expected);
  });
});

it.each([refineTitleByRules, refineInstructionByRules])(
  '%p changes nothing on a second run',
  refineText => {
    const wordArbitrary = fc.constantFrom(
      ...'um|uh,|so|you|we|click|on|On the|tap|“um Save”|OK|MENU|page,|done.|äh|dann|euh|eh|e|\n|...|12'.split(
        '|',
      ),
    );
    fc.assert(
      fc.property(
        fc.array(wordArbitrary, {minLength: 1}),
        fc.constantFrom(...LANGUAGE_TAGS),
        (words, language) => {
          const refinedText = refineText(words.join(' '), language);

          expect(refineText(refinedText, language)).toBe(refinedText);
        },
      ),
      {seed: 1, numRuns: 2000},
    );
  },
);

describe('refineStepText', () => {
  const text = {title: 'Tap “Save”', instruction: 'now click “Save” 2 times'};
  const createModel = (refine: () => Promise<string>) => ({
    isEligible: async () => true,
    refine,
  });

  it("uses the model's answer", async () => {
    const {instruction} = await refineStepText(
      text,
      'en-US',
      createModel(async () => 'Select “Save” 2 times.'),
    );

    expect(instruction).toBe('Select “Save” 2 times.');
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('guardrail violation'))],
    ['answers nothing', async () => ' '],
    ['apologizes', async () => 'Sorry, I cannot click “Save” 2 times.'],
    ['changes a label', async () => 'Tap “Store” 2 times.'],
    ['changes a number', async () => 'Tap “Save” 3 times.'],
    [
      'adds content',
      async () => `Tap “Save” 2 times. ${'It is useful. '.repeat(9)}`,
    ],
  ])('falls back to the rules when the model %s', async (_, refine) => {
    const {instruction} = await refineStepText(
      text,
      'en-US',
      createModel(refine),
    );

    expect(instruction).toBe('Tap “Save” 2 times.');
  });
});
