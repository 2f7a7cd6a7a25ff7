// Emulates a phone's text size setting, which react-native-web lacks.

const ENTRY_SCRIPT_PATTERN = "**/js/web/index-*.js";
const CONSTANT_FONT_SCALE = "{fontScale:1,";

/** Call before the page loads. Makes useWindowDimensions report the scale given to setFontScale. */
export function installFontScale(page) {
  return page.route(
    ENTRY_SCRIPT_PATTERN,
    async (route) => {
      const response = await route.fetch();
      const script = await response.text();
      if (!script.includes(CONSTANT_FONT_SCALE))
        throw new Error(`${response.url()} does not contain "${CONSTANT_FONT_SCALE}"`);
      const body = script.replaceAll(CONSTANT_FONT_SCALE, "{fontScale:window.fontScale??1,");
      await route.fulfill({ response, body });
    },
    { times: 1 },
  );
}

/** Runs in the page. */
async function applyFontScale(fontScale) {
  function getTextScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function buildDeclarations(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getTextScale(element);
    return `font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important`;
  }

  document.adoptedStyleSheets = [];
  window.fontScale = fontScale;
  visualViewport.dispatchEvent(new Event("resize"));
  await new Promise(requestAnimationFrame);
  if (fontScale === 1) return;

  const rules = new Set();
  for (const element of document.querySelectorAll("[dir=auto], [dir=auto] span")) {
    const declarations = buildDeclarations(element);
    element.dataset.font = declarations;
    rules.add(`[data-font="${declarations}"] { ${declarations} }`);
  }
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync([...rules].join("\n"));
  document.adoptedStyleSheets = [styleSheet];
}

/** Scales the text that is mounted now, up to each text's maxFontSizeMultiplier. Needs installFontScale. */
export const setFontScale = (page, fontScale) => page.evaluate(applyFontScale, fontScale);
