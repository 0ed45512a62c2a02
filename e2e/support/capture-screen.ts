import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { LANGUAGE } from './language';
import { SCREENSHOT_DIRECTORY } from './paths';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const LAPTOP_VIEWPORT = { width: 1280, height: 800 };
const VIEWPORTS = [{ width: 320, height: 640 }, PHONE_VIEWPORT, LAPTOP_VIEWPORT];

/** Sheets and the map camera animate in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 700;

/** Runs in the page. Returns the text that overflows its box or the viewport with no ellipsis. */
function findClippedText(): string[] {
  const isClipped = (textNode: Node): boolean => {
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const text = range.getBoundingClientRect();
    // Trailing spaces hang past the end of a wrapped line.
    const tolerancePx = 6;
    const crossesEdge = ({ left, right }: { left: number; right: number }): boolean =>
      [left, right].some(
        (edge) => text.left < edge - tolerancePx && text.right > edge + tolerancePx,
      );

    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(element);
      if (textOverflow === 'ellipsis' || ['auto', 'scroll'].includes(overflowX)) return false;
      if (overflowX !== 'visible' && crossesEdge(element.getBoundingClientRect())) return true;
    }
    return crossesEdge({ left: 0, right: innerWidth });
  };

  const clippedTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isHidden = node.parentElement?.closest('[aria-hidden="true"], .leaflet-pane');
    if (!isHidden && isClipped(node)) clippedTexts.push(node.textContent ?? '');
  }
  return clippedTexts;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/**
 * With SCREENSHOTS=1, saves the page at three widths and checks it for clipped text and serious
 * accessibility violations. The checks are soft, so one run reports every screen.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS !== '1') return;
  const originalViewport = page.viewportSize()!;

  for (const viewport of VIEWPORTS) {
    const fileName = `${name}.${LANGUAGE}.${viewport.width}.png`;
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    expect.soft(await page.evaluate(findClippedText), `Clipped text in ${fileName}`).toEqual([]);
  }

  await page.setViewportSize(originalViewport);
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
