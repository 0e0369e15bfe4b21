import { getInitial } from './getInitial';

test.each([
  ['Latin', 'home server', 'H'],
  ['a decomposed accent', 'e\u0301cole', 'É'],
  ['a digit', '401k', '4'],
  ['Cyrillic', 'почта', 'П'],
  ['Arabic', 'بنك', 'ب'],
  ['Han', '银行', '银'],
  ['Han outside the Basic Multilingual Plane', '𠮷野家', '𠮷'],
  ['decomposed Hangul', '한국'.normalize('NFD'), '한'],
  ['halfwidth kana', 'ｶﾞｽ', 'ｶﾞ'],
  ['a Devanagari vowel sign', 'किताब', 'कि'],
  ['a Devanagari conjunct', 'क्षमा', 'क्ष'],
  ['Thai', 'น้ำมัน', 'น้ำ'],
])('returns the first grapheme cluster for %s', (_description, name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

test.each([
  ['a pictograph', '🏠'],
  ['a variation selector', '❤️'],
  ['a skin tone', '👍🏽'],
  ['a ZWJ sequence', '👨‍👩‍👧‍👦'],
  ['a ZWJ sequence with a skin tone', '👩🏽‍💻'],
  ['a ZWJ sequence with a variation selector', '🏳️‍🌈'],
  ['a country flag', '🇩🇪'],
  ['a subdivision flag', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
  ['a digit keycap', '1️⃣'],
  ['a symbol keycap', '*️⃣'],
])('returns exactly one emoji for %s', (_description, emoji) => {
  expect(getInitial(`${emoji}${emoji} Home`)).toBe(emoji);
});

test.each([' vpn', '(vpn)', '@vpn', '\u200Fvpn'])('skips the prefix of %j', (name) => {
  expect(getInitial(name)).toBe('V');
});

test('keeps a letter whose upper case is two letters', () => {
  expect(getInitial('ßeta')).toBe('ß');
});

test.each(['', '---'])('returns "#" for %j, which has no letter, digit or emoji', (name) => {
  expect(getInitial(name)).toBe('#');
});
