import { hasExtraWords } from './extraWords';

test.each([
  'Setup key\nJBSWY3DPEHPK3PXP',
  'Your secret key is jbsw y3dp ehpk 3pxp',
  'key jbswy3dpehpk3pxp',
  'JBSW Y3DP EHPK 3PXP Copy',
  'Clave JBSWY3DPEHPK3PXP',
  'JBSWY3DPEHPK3PXP thanks',
])('finds the words around the secret in %j', (text) => {
  expect(hasExtraWords(text)).toBe(true);
});

test.each([
  'JbSwY3DpEhPk3PxP',
  'Jbsw y3dp ehpk 3pxp',
  'JBSW CODE EHPK 3PXP 2A',
  'JBSWY3DPEHPK3PXPJBSW\nY3DPEHPK3PXP',
  'jbs wy3dp ehpk3pxp',
  'JBSW-Y3DP-EHPK-3PXP====',
])('accepts the secret %j', (text) => {
  expect(hasExtraWords(text)).toBe(false);
});
