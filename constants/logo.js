/** The mark, a slate with an envelope's flap in chalk. `fill` and `stroke` are palette keys. */
export const LOGO = {
  width: 96,
  height: 76,
  paths: [
    {
      d: "M19 3H77A16 16 0 0 1 93 19V57A16 16 0 0 1 77 73H19A16 16 0 0 1 3 57V19A16 16 0 0 1 19 3Z",
      fill: "slate",
      stroke: "apricot",
      strokeWidth: 6,
    },
    { d: "M21 22L48 46L75 22", stroke: "onViolet", strokeWidth: 6 },
    { d: "M62 61H75", stroke: "onViolet", strokeWidth: 7 },
  ],
};
