import axe from 'axe-core';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** What axe finds on the page as it stands, one line each. */
export async function accessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const options = { runOnly, resultTypes: ['violations'], selectors: false, preload: false };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(
          /\s+/g,
          ' ',
        ),
      ),
    );
  }, WCAG_A_AND_AA);
}

/** Controls that have no role or no name, or are too small for a thumb. */
export const controlFaults = (page) =>
  page.evaluate(() => {
    const CONTROL =
      'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    const faultOf = (element) => {
      if (!element.matches(CONTROL))
        return (
          getComputedStyle(element).cursor === 'pointer' && !element.closest(CONTROL) && 'no role'
        );
      if (!element.ariaLabel && !element.innerText.trim()) return 'no name';
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44 && 'under 44 px';
    };
    return [...document.body.querySelectorAll('*')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .flatMap((element) => {
        const fault = faultOf(element);
        return fault
          ? `${fault}: <${element.localName}> ${element.ariaLabel ?? element.textContent}`
          : [];
      });
  });

/** Text that leaves its box or the window, or breaks inside a word, an amount or a button. */
export const textFaults = (page) =>
  page.evaluate(() => {
    const boxesOf = (node, start = 0, end = node.length) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    };

    function sticksOut(word, element) {
      if (!element) return false;
      const { display, overflowX, textOverflow, position } = getComputedStyle(element);
      // A strip of chips scrolls sideways, and a name may end in an ellipsis.
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      const { left, right, width } = element.getBoundingClientRect();
      if (display !== 'inline' && width > 0 && (word.left < left - 1 || word.right > right + 1))
        return true;
      return sticksOut(word, position === 'absolute' ? document.body : element.parentElement);
    }

    function faultOf(node) {
      const box = node.parentElement;
      const words = [...node.data.matchAll(/[^ \n\u200B/–-]+/g)].map(({ 0: word, index }) =>
        boxesOf(node, index, index + word.length),
      );
      if (words.some((parts) => parts.some(({ top }) => top > parts[0].top + 4)))
        return 'broken word';
      if (words.flat().some((word) => sticksOut(word, box))) return 'overflows';
      const isLabel = box.matches('button > *') && box.parentElement.ariaLabel?.endsWith(node.data);
      if (isLabel && new Set(boxesOf(node).map(({ top }) => top)).size > 1) return 'label wraps';
      const isCut =
        box.scrollWidth > box.clientWidth + 1 || box.scrollHeight > box.clientHeight + 8;
      return isCut && /\p{Sc}/u.test(node.data) && 'amount cut off';
    }

    return [...document.body.querySelectorAll('div, span, h1, h2')]
      .filter((element) => element.checkVisibility())
      .filter((element) => !element.closest('[aria-hidden=true], .maplibregl-map'))
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) => {
        const fault = faultOf(node);
        return fault ? `${fault}: ${node.data}` : [];
      });
  });
