import { findBrandIcon } from './findBrandIcon';

test.each([
  'Amazon',
  'Apple',
  'AWS',
  'Coinbase',
  'Discord',
  'GitHub',
  'Google',
  'LinkedIn',
  'Microsoft',
  'PayPal',
  'Slack',
])('finds %s by name', (name) => {
  expect(findBrandIcon(name, null)?.title).toBe(name);
});

test.each([
  ['Amazon Web Services', 'AWS'],
  ['Twitter', 'X'],
  ['Microsoft 365', 'Microsoft'],
  ['Electronic Arts', 'EA'],
])('resolves the alias %s to %s', (issuer, expectedTitle) => {
  expect(findBrandIcon('Work', issuer)?.title).toBe(expectedTitle);
});

test.each(['GITHUB', 'github', '  GitHub ', 'Git Hub'])(
  'ignores case and spaces in "%s"',
  (name) => {
    expect(findBrandIcon(name, null)?.title).toBe('GitHub');
  },
);

test.each([
  ['github.com', 'GitHub'],
  ['WWW.GitHub.com', 'GitHub'],
  ['https://github.com', 'GitHub'],
  ['accounts.google.com', 'Google'],
  ['amazon.co.uk', 'Amazon'],
  ['signin.aws.amazon.com', 'AWS'],
])('resolves the hostname %s to %s', (name, expectedTitle) => {
  expect(findBrandIcon(name, null)?.title).toBe(expectedTitle);
});

test.each([
  'GitHub (work)',
  'GitHub (conflict)',
  'GitHub (work) (conflict)',
  'GitHub [work]',
  'GitHub - work',
  'GitHub – ann@example.com',
  'GitHub: ann',
  'GitHub work',
  'GitHub 2',
  'github.com (work)',
])('ignores the qualifier in "%s"', (name) => {
  expect(findBrandIcon(name, null)?.title).toBe('GitHub');
});

test('prefers the issuer to the name', () => {
  expect(findBrandIcon('Google', 'GitHub')?.title).toBe('GitHub');
});

test('uses the name if the issuer is unknown', () => {
  expect(findBrandIcon('Microsoft', 'Example Inc')?.title).toBe('Microsoft');
});

test.each(["Applebee's", 'Apple Bank', 'Big Apple', 'Delta Dental', 'Square-One', 'X-Plane'])(
  'returns null for %s, which only contains a brand name',
  (name) => {
    expect(findBrandIcon(name, name)).toBeNull();
  },
);

test.each(['ann@gmail.com', 'ann.lee@mail.google.com', 'apple@example.com'])(
  'returns null for the email address %s',
  (name) => {
    expect(findBrandIcon(name, name)).toBeNull();
  },
);

test.each(['github.evil.example', 'github.com.evil.example', 'notgithub.com', 'apple.bank'])(
  'returns null for %s, which is outside the domains of the brand',
  (name) => {
    expect(findBrandIcon(name, name)).toBeNull();
  },
);

test.each(['constructor', '__proto__', 'toString'])(
  'returns null for the property name %s',
  (name) => {
    expect(findBrandIcon(name, name)).toBeNull();
  },
);

test.each(['', ' ', '.', '(work)'])('returns null for "%s", which names no service', (name) => {
  expect(findBrandIcon(name, name)).toBeNull();
});
