import { Platform } from "react-native";

/** Returns a function that gives a browser's keyboard focus back to the control that has it now. */
export function captureKeyboardFocus() {
  if (Platform.OS !== "web") return () => {};
  const control = document.activeElement;
  // Waits a frame, because a busy control stays disabled until its action has ended.
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) control.focus();
    });
}

const ARROW_OFFSETS = {
  horizontal: { ArrowLeft: -1, ArrowRight: 1 },
  vertical: { ArrowUp: -1, ArrowDown: 1 },
};

/**
 * For a browser's keydown `event` on a radio or a tab: on an arrow key along its group, focuses the
 * adjacent one and returns it.
 */
export function focusAdjacentOption(event) {
  const group = event.currentTarget.closest("[role=radiogroup], [role=tablist]");
  const offset = ARROW_OFFSETS[group?.getAttribute("aria-orientation") ?? "horizontal"][event.key];
  if (!group || !offset || event.altKey || event.metaKey) return null;

  event.preventDefault();
  const options = [...group.querySelectorAll(":is([role=radio], [role=tab]):not([aria-disabled])")];
  const option = options.at((options.indexOf(event.currentTarget) + offset) % options.length);
  option.focus();
  return option;
}
