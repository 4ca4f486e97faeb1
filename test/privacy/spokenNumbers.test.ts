import {convertSpokenNumbers} from '../../services/privacy/detection/spoken/convertSpokenNumbers';

it.each([
  ['twenty-one', '21'],
  ['three hundred and five', '305'],
  ['four thousand two hundred forty-two', '4242'],
  ['eight hundred five five five', '800 5 5 5'],
  ['double oh triple 7', '0 0 7 7 7'],
  ['plus forty-four', '+44'],
  ['seven and eight', '7 and 8'],
  ['dreihundertvierundzwanzig', '324'],
  ['zweitausendundeins', '2001'],
  ['seiscientos treinta y cuatro', '634'],
  ['veintidós', '22'],
  ['soixante et onze', '71'],
  ['quatre-vingt-dix-sept', '97'],
  ['four twenty', '4 20'],
  ['ventotto', '28'],
  ['trecentottantaquattro', '384'],
  ['centoundici', '111'],
  ['tweeëntwintig', '22'],
  ['zevenhonderdvierennegentig', '794'],
  ['five five once', '5 5 once'],
  ['Jahrhundert', 'Jahrhundert'],
])('converts "%s" to "%s"', (text, expected) => {
  expect(convertSpokenNumbers(text).text).toBe(expected);
});
