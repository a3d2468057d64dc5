import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

declare global {
  interface Window {
    shrinkFittedText: typeof shrinkFittedText;
  }
}

/** What `forwardRef` returns. */
type ForwardRefComponent = { render: (props: object, ref: unknown) => ReactNode };

const DEFAULT_ROOT_FONT_SIZE_PX = 16;
const MIN_FIT_PERCENT = 30;

/**
 * react-native-web has no system font scale, and ignores the props that depend on it. The browser's root font size
 * stands in for the system setting.
 */
export function installTextStandIns(): void {
  updateFontScale();
  // This listener is the first, so those of `useWindowDimensions` receive the updated value.
  Dimensions.addEventListener('change', updateFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(applyFontScaling(props), ref);
  }
  window.shrinkFittedText = shrinkFittedText;
}

function updateFontScale(): void {
  const rootFontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSizePx / DEFAULT_ROOT_FONT_SIZE_PX;
}

function applyFontScaling(props: TextProps): object {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit, style } = props;
  if (!allowFontScaling) return props;

  function scaleLength(lengthPx: number | undefined): string | undefined {
    if (lengthPx === undefined) return undefined;
    const limit = maxFontSizeMultiplier ? `, ${lengthPx * maxFontSizeMultiplier}px` : '';
    return `calc(min(${lengthPx / DEFAULT_ROOT_FONT_SIZE_PX}rem${limit}) * var(--fit-ratio, 1))`;
  }

  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return {
    ...props,
    ...(adjustsFontSizeToFit && { dataSet: { fitted: true } }),
    style: [style, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }],
  };
}

/** Applies `adjustsFontSizeToFit` to the present text. It runs on request, because its layout passes distort timings. */
function shrinkFittedText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[data-fitted]')];
  for (const element of elements) element.style.removeProperty('--fit-ratio');

  for (let percent = 98; percent >= MIN_FIT_PERCENT; percent -= 2) {
    for (const element of elements.filter(isOverflowing)) element.style.setProperty('--fit-ratio', `${percent / 100}`);
  }
}

function isOverflowing(element: HTMLElement): boolean {
  // `scrollWidth` is rounded, but a fraction of a pixel already causes an ellipsis.
  const range = new Range();
  range.selectNodeContents(element);
  const isTooWide = range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.01;
  const isSingleLine = getComputedStyle(element).whiteSpace === 'nowrap';
  return (
    (isSingleLine && isTooWide) ||
    element.scrollWidth > element.clientWidth ||
    element.scrollHeight > element.clientHeight + 1
  );
}
