/**
 * Creates the element that `selector` ("tag.class.class") names. String children become text nodes,
 * so user text is never parsed as HTML. Falsy children are skipped.
 */
export function createElement(selector, properties, ...children) {
  const [tagName, ...classNames] = selector.split(".");
  const element = Object.assign(document.createElement(tagName), properties);
  element.classList.add(...classNames);
  element.append(...children.flat().filter(Boolean));
  return element;
}

/** An element whose writing direction follows `text`. */
export function createText(selector, text) {
  return createElement(selector, { dir: "auto" }, text);
}
