import type { Page } from '@playwright/test';

/**
 * Approximates a phone's 200% text size, which react-native-web ignores. It honours each text's
 * `maxFontSizeMultiplier`, but `fontScale` stays 1. Returns a function that restores the sizes.
 */
export async function enlargeText(page: Page) {
  await page.evaluate(() => {
    function getMultiplier(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      // The nearest ancestor with a `style` prop is the `Text` or `TextInput` component.
      let fiber = element[fiberKey].return;
      while (!('style' in (fiber.memoizedProps ?? {}))) fiber = fiber.return;
      const props = fiber.memoizedProps;
      return props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? 2);
    }

    const elements = [...document.querySelectorAll('#root, [aria-modal]')].flatMap((root) => [
      ...root.querySelectorAll('[dir="auto"], select'),
    ]);
    const rules = elements.map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });
    const style = Object.assign(document.createElement('style'), { id: 'enlarged-text' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  });
  return () => page.evaluate(() => document.getElementById('enlarged-text').remove());
}
