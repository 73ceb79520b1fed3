/**
 * Runs in the page. A browser has no system font scale, so this scales each text as a phone does,
 * honouring the `allowFontScaling` and `maxFontSizeMultiplier` props, which reach only the React tree.
 */
export async function emulateFontScale(fontScale) {
  function getFiber(element) {
    return element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
  }

  /** Sets the state of every `useWindowDimensions`, whose font scale is always 1 in a browser. */
  function updateWindowDimensions(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale)
          hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
      }
      updateWindowDimensions(fiber.child);
    }
  }

  function findScale(element) {
    let fiber = getFiber(element)?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  updateWindowDimensions(getFiber(document.querySelector("#root > div")));
  await new Promise((resolve) => setTimeout(resolve, 100));

  for (const element of document.querySelectorAll("[style*='font-size']")) {
    const scale = findScale(element);
    for (const property of ["fontSize", "lineHeight"]) {
      element.style[property] &&= `${parseFloat(element.style[property]) * scale}px`;
    }
  }
}
