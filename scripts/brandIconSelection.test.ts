import simpleIconsMetadata from 'simple-icons/icons.json';

import { ALIASES_BY_SIMPLE_ICONS_SLUG, WORDMARK_SLUGS } from './brandIconSelection';

const selectedSlugs = Object.keys(ALIASES_BY_SIMPLE_ICONS_SLUG);

test('selects no icon with a license of its own other than CC0', () => {
  const restrictedSlugs = simpleIconsMetadata
    .filter(({ license }) => license !== undefined && license.type !== 'CC0-1.0')
    .map(({ slug }) => slug);

  expect(selectedSlugs.filter((slug) => restrictedSlugs.includes(slug))).toEqual([]);
});

test('lists only selected icons as wordmarks', () => {
  expect(selectedSlugs).toEqual(expect.arrayContaining([...WORDMARK_SLUGS]));
});
