import type { Page } from '@playwright/test';

/** Describes each text in the foreground that is truncated, clipped, split within a word or overlapped by another. */
export function listTextFaults(page: Page) {
  return page.evaluate(findTextFaults);
}

/** Runs in the page, so it can refer to nothing outside itself. */
function findTextFaults() {
  type Word = { text: string; element: HTMLElement; rect: DOMRect; lineCount: number; fontSizePx: number };

  const TOLERANCE_PX = 1;
  const MIN_FONT_SIZE_PX = 9;
  /** The part of the font size by which a line's box extends above and below its glyphs. */
  const LEADING_RATIO = 0.2;

  function listWords(root: Element) {
    const words: Word[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement!;
      if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
      // The tab navigator keeps its inactive screens behind the active one.
      if (findAncestor(element, ({ zIndex }) => zIndex === '-1')) continue;

      const fontSizePx = parseFloat(getComputedStyle(element).fontSize);
      const leadingPx = fontSizePx * LEADING_RATIO;
      for (const { 0: text, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        const { x, y, width, height } = range.getBoundingClientRect();
        const rect = new DOMRect(x, y + leadingPx, width, height - 2 * leadingPx);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        words.push({ text, element, rect, lineCount, fontSizePx });
      }
    }
    return words;
  }

  function findAncestor(
    element: Element | null,
    isMatch: (style: CSSStyleDeclaration, element: Element) => boolean,
  ): Element | null {
    if (!element || isMatch(getComputedStyle(element), element)) return element;
    return findAncestor(element.parentElement, isMatch);
  }

  function measureOverlap(a: DOMRect, b: DOMRect) {
    return {
      width: Math.min(a.right, b.right) - Math.max(a.left, b.left),
      height: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
    };
  }

  function findScrollView({ element }: Word) {
    return findAncestor(element, ({ overflow }) => overflow.includes('auto'));
  }

  /** A scroll view may cut text along its axis, except a number at its side, which would read as another number. */
  function isClipped(word: Word) {
    const { text, element, rect } = word;
    const scrollView = findScrollView(word) ?? document.body;

    return findAncestor(element, ({ overflowX, overflowY }, ancestor) => {
      if (overflowX === 'visible' || !scrollView.contains(ancestor)) return false;
      const visibleSize = measureOverlap(rect, ancestor.getBoundingClientRect());
      const isCutAtSide = visibleSize.width < rect.width - TOLERANCE_PX;
      if (overflowX === 'auto') return isCutAtSide && visibleSize.width > 0 && /\d/.test(text);
      return isCutAtSide || (overflowY !== 'auto' && visibleSize.height < rect.height - TOLERANCE_PX);
    });
  }

  /** Text on another surface, such as a snackbar or a pinned header, covers the word instead of mixing with it. */
  function findSurface({ element }: Word) {
    return findAncestor(
      element,
      (style) => style.overflow.includes('auto') || style.backgroundColor.startsWith('rgb('),
    );
  }

  function areOverlapping(a: Word, b: Word) {
    const { width, height } = measureOverlap(a.rect, b.rect);
    return Math.min(width, height) > TOLERANCE_PX && findSurface(a) === findSurface(b);
  }

  function describeFault(word: Word, laterWords: Word[]) {
    if (word.fontSizePx < MIN_FONT_SIZE_PX) return `is shrunk to ${word.fontSizePx.toFixed(1)} px`;
    if (word.lineCount > 1) return 'is split across lines';
    if (isClipped(word)) return 'is clipped';
    const otherWord = laterWords.find((laterWord) => areOverlapping(word, laterWord));
    return otherWord && `overlaps "${otherWord.element.textContent}"`;
  }

  window.shrinkFittedText();
  const words = listWords([...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body);
  if (words.length === 0) return ['no text is visible'];
  return words.flatMap((word, index) => {
    const fault = describeFault(word, words.slice(index + 1));
    return fault ? [`"${word.text}" in "${word.element.textContent}" ${fault}`] : [];
  });
}
