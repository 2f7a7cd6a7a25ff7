/** Runs in the page. Lists clipped or overflowing text and controls, and targets under 44 px. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR =
    "button, a, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]";
  const AXES = [
    { overflow: "overflowX", start: "left", end: "right" },
    { overflow: "overflowY", start: "top", end: "bottom" },
  ];

  /** Whether `rect` leaves `container` or an ancestor that clips or has a background. */
  function isOverflowing(rect, container, axis) {
    if (!container) return false;
    const style = getComputedStyle(container);
    const isScrollable = ["auto", "scroll"].includes(style[axis.overflow]);
    const hasEllipsis = style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none";
    if (isScrollable || hasEllipsis) return false;

    const bounds = container.getBoundingClientRect();
    const hasEdge =
      style[axis.overflow] !== "visible" || style.backgroundColor !== "rgba(0, 0, 0, 0)";
    const isOutside =
      rect[axis.start] < bounds[axis.start] - TOLERANCE ||
      rect[axis.end] > bounds[axis.end] + TOLERANCE;
    return (hasEdge && isOutside) || isOverflowing(rect, container.parentElement, axis);
  }

  function getTextRect(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect();
  }

  const problems = [];
  for (const element of document.body.querySelectorAll("*")) {
    if (!element.checkVisibility()) continue;
    const isControl = element.matches(CONTROL_SELECTOR);
    if (!isControl && element.firstChild?.nodeType !== Node.TEXT_NODE) continue;

    const name = element.ariaLabel ?? element.textContent;
    const rect = isControl ? element.getBoundingClientRect() : getTextRect(element);
    const container = isControl ? element.parentElement : element;
    if (AXES.some((axis) => isOverflowing(rect, container, axis)))
      problems.push(`"${name}" overflows its container`);
    if (isControl && Math.round(Math.min(rect.width, rect.height)) < MIN_TARGET_SIZE)
      problems.push(`"${name}" measures ${rect.width} by ${rect.height} px`);
  }
  return problems;
}
