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

  it.each([
    ['en-US', 'I keep getting an error.'],
    ['en-US', 'You can change this later.'],
    ['en-US', 'Selected items turn blue.'],
    ['en-US', 'Tapping Save crashes the app.'],
    ['en-US', 'Now that it works, close the app.'],
    ['en-US', 'So far nothing happens.'],
    ['en-US', 'OK closes the dialog.'],
    ['en-US', 'I enter my password.'],
    ['en-US', 'On the other hand, use a card.'],
    ['en-US', 'Ask Um Jiwon.'],
    ['en-US', 'SIM PIN.'],
    ['de-DE', 'Dann öffnet sich das Menü.'],
    ['de-DE', 'Eigentlich sollte hier eine Liste stehen.'],
    ['de-DE', 'Danach speichere ich alles.'],
    ['de-DE', 'Wir öffnen das Menü und tippen auf Konto.'],
    ['de-DE', 'Gib die Straße bzw. das Postfach ein.'],
    ['es-ES', 'Ahora mismo no funciona.'],
    ['es-ES', 'Vale la pena esperar.'],
    ['es-ES', 'Abrir la app tarda mucho.'],
    ['es-ES', 'Abrimos el menú y tocamos Cuenta.'],
    ['fr-FR', 'Maintenant que tout marche, fermez la page.'],
    ['fr-FR', 'Voilà le résultat.'],
    ['fr-FR', 'Le texte apparaît en gros caractères.'],
    ['fr-FR', 'On ouvre le menu et on choisit Compte.'],
    ['it-IT', 'Ecco il risultato.'],
    ['it-IT', 'Aprire il file richiede tempo.'],
    ['it-IT', 'Diciamo che funziona.'],
    ['nl-NL', 'Nu zie je de lijst.'],
    ['nl-NL', 'Dan kies je een kaart.'],
    ['nl-NL', 'Vul een naam in, bijv. die van jezelf.'],
  ] as const)('keeps the ordinary %s sentence %j', (language, text) => {
    expect(refineInstructionByRules(text, language)).toBe(text);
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
