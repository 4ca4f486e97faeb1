import {getPreviewText, getValueKey} from '../../services/privacy/detection';

describe('getValueKey', () => {
  it.each([
    ['email', 'Maya@Example.com', 'maya @example. com'],
    ['phone', '(415) 555-0132', '415.555.O132'],
    ['cardNumber', '4242 4242 4242 4242', '４２４２-4242\n42424242'],
    ['iban', 'NL91 ABNA 0417 1643 00', 'nl9labnaO417164300'],
    ['token', 'velmo_Xa4Tn8Rb2Hd7Ye3Mq9Gf0', 'velmo_Xa4Tn8Rb\n2Hd7Ye3Mq9GfO'],
    ['customText', 'José Ruiz', ' jose  RUIZ'],
  ] as const)(
    'is equal for two spellings of one %s',
    (patternType, first, second) => {
      expect(getValueKey(patternType, first)).toBe(
        getValueKey(patternType, second),
      );
    },
  );

  it.each([
    ['email', 'a.b@example.com', 'ab@example.com'],
    ['phone', '212-555-0132', '312-555-0132'],
  ] as const)(
    'differs for two similar values of type %s',
    (patternType, first, second) => {
      expect(getValueKey(patternType, first)).not.toBe(
        getValueKey(patternType, second),
      );
    },
  );
});

describe('getPreviewText', () => {
  it.each([
    ['email', 'maya@example.com', 'ma•••@•••.com'],
    ['email', 'al@example.com', 'a•••@•••.com'],
    ['phone', '+1 415 555 0142', '+1 ••• ••• ••42'],
    ['phone', '+14155550142', '+•••••••••42'],
    ['cardNumber', '4012-8888-8888-1881', '•••• 1881'],
    ['iban', 'de89 3704 0044 0532 0130 00', 'DE•• •••• 3000'],
    ['token', 'velmo_Xa4Tn8Rb2Hd7Ye3Mq9Gf5', 'velm••••••f5'],
    ['customText', ' Maya  Lund', 'Maya Lund'],
  ] as const)('shows the %s "%s" as "%s"', (patternType, text, expected) => {
    expect(getPreviewText(patternType, text)).toBe(expected);
  });
});
