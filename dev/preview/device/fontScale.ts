import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/**
 * Emulates the system's text size until the next launch. react-native-web reports a fontScale of 1
 * and ignores allowFontScaling and maxFontSizeMultiplier. Screens read the scale at the next resize.
 */
export function emulateFontScale(fontScale: number): void {
  overrideDimensions(fontScale);

  function scaleTexts(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const scale = Math.min(fontScale, findMaxFontScale(getFiber(element)));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }

  scaleTexts();
  new MutationObserver(scaleTexts).observe(document.body, { subtree: true, childList: true });
}

function overrideDimensions(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  // useWindowDimensions needs the same object for the same size, so this changes it in place.
  Dimensions.get = (name): ScaledSize => Object.assign(getDimensions(name), { fontScale });
}

/** The props never reach the DOM, so they are read from the fiber that React stores on element. */
function getFiber(element: HTMLElement): Fiber | null {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  return entry ? (entry[1] as Fiber) : null;
}

function findMaxFontScale(fiber: Fiber | null): number {
  if (fiber === null) return Infinity;
  if (fiber.memoizedProps?.allowFontScaling === false) return 1;
  return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxFontScale(fiber.return);
}
