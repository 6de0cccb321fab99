import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { busyMorning } from '../../tools/browser/morning';
import { tour } from '../../tools/browser/tour';
import { HAS_ENGINE } from '../../tools/town/engine';
import { serveRelease } from './helpers';

const served = serveRelease();

/** Doubles the text as a phone's setting would, with the caps that the app puts on headings and the bar. */
const enlargeText = () => {
  const caps = { 36: 1.3, 28: 1.5, 24: 1.6 };
  for (const element of document.querySelectorAll('[dir=auto]:not([data-large]), input:not([data-large])')) {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const fixed = /ionicons|vibes/i.test(fontFamily) || element.closest('[role=tab], [role=img]');
    element.dataset.large = '';
    if (!fixed) element.style.fontSize = `${parseFloat(fontSize) * (caps[parseFloat(fontSize)] ?? 2)}px`;
  }
};

const layoutFaults = () => {
  const visible = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const named = (element) => element.ariaLabel || element.innerText;
  const controls = [
    ...document.querySelectorAll(
      'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    ),
  ].filter(visible);
  const texts = [...document.querySelectorAll('[dir=auto]:not(input)')].filter(visible);
  const sticksOut = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -0.5 || right > innerWidth + 0.5;
  };
  return [
    ...controls
      .filter(({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < 44)
      .map((element) => `small: ${named(element)}`),
    ...controls.filter((element) => !named(element)).map((element) => `unnamed: ${element.outerHTML}`),
    ...[...controls, ...texts].filter(sticksOut).map((element) => `outside: ${named(element)}`),
    ...texts
      .filter(
        (element) =>
          !/vibes/i.test(getComputedStyle(element).fontFamily) && element.scrollWidth > element.clientWidth + 1,
      )
      .map((element) => `cut: ${named(element)}`),
  ];
};

const long = (title) => `${title} and the Donaudampfschifffahrtsgesellschaftskapitän’s party`;

for (const [colorScheme, width, large] of [
  ['light', 390, false],
  ['dark', 320, false],
  ['dark', 390, true],
  ['light', 320, true],
]) {
  test(
    `every screen, ${colorScheme}, ${width} wide${large ? ', with 200% text and long titles' : ''}`,
    { skip: !HAS_ENGINE },
    async () => {
      const faults = [];
      const options = { colorScheme, viewport: { width, height: width === 320 ? 568 : 844 } };
      await tour(
        served.browser,
        served.site.url,
        busyMorning(large ? long : undefined),
        options,
        async (name, page) => {
          if (large) await page.evaluate(enlargeText);
          await page.screenshot({ path: `.cache/screens/${name}-${colorScheme}-${width}${large ? '-large' : ''}.png` });
          await page.evaluate(axe.source);
          const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
          const serious = violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
          faults.push(...[...serious, ...(await page.evaluate(layoutFaults))].map((fault) => `${name}: ${fault}`));
        },
      );
      assert.deepEqual(faults, []);
    },
  );
}
