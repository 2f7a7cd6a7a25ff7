import Svg, { Path } from "react-native-svg";
import { LOGO } from "@/constants/logo";
import { usePalette } from "@/contexts/PaletteContext";

export function Logo() {
  const palette = usePalette();
  return (
    <Svg width={LOGO.width} height={LOGO.height} aria-hidden>
      {LOGO.paths.map(({ d, fill, stroke, strokeWidth }) => (
        <Path
          key={d}
          d={d}
          fill={palette[fill] ?? "none"}
          stroke={palette[stroke]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
