import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

const FLUSH_ROUND_COUNT = 6;
const FLUSH_ROUND_MS = 10;

/** Runs pending requests, frames and renders. Each round lets one render's effects start further work. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_MS));
}

// A phone cannot draw these, but a browser and the test renderer accept them.
function listStringsOutsideText(node) {
  if (typeof node === "string") return [node];
  if (!node || node.type === "Text") return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listStringsOutsideText);
}

export async function runAndFlush(action) {
  await act(async () => {
    await action();
  });
  await flushUpdates();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

export function advanceTime(milliseconds) {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export const queryModal = () => screen.UNSAFE_queryByType(Modal);

/** The control with this label or text. Of several, the last, which is an open dialog's or a banner's. */
export function getControl(name) {
  return screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
}

export function pressWithoutDismissal(name) {
  const control = getControl(name);
  // The handler's promise is not awaited, since it may wait for a dialog or a timeout.
  return runAndFlush(() => {
    fireEvent.press(control);
  });
}

/** Sends the onDismiss event with which iOS ends a Modal's closing animation. */
export async function finishDismissal() {
  const modal = Platform.OS === "ios" && queryModal();
  if (modal && !modal.props.visible) await runAndFlush(modal.props.onDismiss);
}

/** Presses the named controls in order. */
export async function press(...names) {
  for (const name of names) {
    await pressWithoutDismissal(name);
    await finishDismissal();
  }
}

export function fillFields(textByLabel) {
  return runAndFlush(() => {
    for (const [label, text] of Object.entries(textByLabel))
      fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}
