/**
 * Runs in the page. A browser has no system font scale, so this scales each text as a phone does,
 * honouring the `allowFontScaling` and `maxFontSizeMultiplier` props, which reach only the React tree.
 */
export function emulateFontScale(fontScale) {
  function findScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  for (const element of document.querySelectorAll("[style*='font-size']")) {
    const scale = findScale(element);
    for (const property of ["fontSize", "lineHeight"]) {
      element.style[property] &&= `${parseFloat(element.style[property]) * scale}px`;
    }
  }
}
