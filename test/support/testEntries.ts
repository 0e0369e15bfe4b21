import { createSampleEntry } from '../fakes/sampleEntries';

export const GITHUB = createSampleEntry('GitHub', 'ann');
export const SLACK = createSampleEntry('Slack');

/** With more than one entry, an unlock copies nothing. */
export const TWO_ENTRIES = [GITHUB, SLACK];

export const SHOP_SECRET = 'JBSWY3DPEHPK3PXP';
export const SHOP_URI = `otpauth://totp/Shop:ann?secret=${SHOP_SECRET}&issuer=Shop`;

/** The form that `SHOP_URI` fills. */
export const SHOP_VALUES = { name: 'Shop', account: 'ann', secret: SHOP_SECRET };

export const TYPED_VALUES = { name: 'Bank', account: '', secret: SLACK.secret };
