import { getContrastRatio } from '../contrast';
import { BRAND_ICONS } from './brandIcons.generated';
import { findBrandIcon } from './findBrandIcon';

test('contains at least 300 services', () => {
  expect(BRAND_ICONS.length).toBeGreaterThanOrEqual(300);
});

test('serializes to less than 350 KB', () => {
  expect(JSON.stringify(BRAND_ICONS).length).toBeLessThan(350_000);
});

test('gives every glyph a contrast of at least 3:1 on its tile', () => {
  const lowContrastIcons = BRAND_ICONS.filter(
    ({ glyphColor, tileColor }) => getContrastRatio(glyphColor, tileColor) < 3,
  );

  expect(lowContrastIcons).toEqual([]);
});

test('resolves every key to the icon that declares it', () => {
  const misresolvedKeys = BRAND_ICONS.flatMap((icon) =>
    icon.keys.filter((key) => findBrandIcon(key, null) !== icon),
  );

  expect(misresolvedKeys).toEqual([]);
});
