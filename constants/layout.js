export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 12;
export const HEADER_HEIGHT = 76;
export const LONG_NAME_LENGTH = 30;
export const MIN_TARGET_SIZE = 44;
export const WIDE_LAYOUT_WIDTH = 928;

/** Centres content at a readable width. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: 760,
  alignSelf: "center",
  paddingHorizontal: 16,
};
