import type { Page } from '@playwright/test';
import type axeCore from 'axe-core';

declare const axe: typeof axeCore;

/** Returns the serious and critical axe-core violations of the app, one line per element. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  return page.evaluate(async () => {
    // Text that is still fading in has less contrast than it ends with.
    for (const animation of document.getAnimations()) {
      if (animation.effect?.getTiming().iterations !== Infinity) animation.finish();
    }
    const { violations } = await axe.run('#app', { resultTypes: ['violations'], elementRef: true });
    // VoiceOver reads a code digit by digit, so that label cannot contain the visible `123 456`.
    const isSpelledCode = (id: string, element?: HTMLElement): boolean =>
      id === 'label-content-name-mismatch' && /(\d ){5}\d/.test(element?.ariaLabel ?? '');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => !isSpelledCode(id, element))
          .map(({ html }) => `${id}: ${html}`),
      );
  });
}

/** Returns the visible texts and inputs that extend past the right edge of the window. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('#app :is([dir="auto"], input)')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
      .map((element) => element.outerHTML),
  );
}
