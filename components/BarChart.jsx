import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { AppText } from "@/components/AppText";
import { usePalette } from "@/contexts/PaletteContext";

const AXIS_WIDTH = 40;
const PLOT_TOP = 20;
const PLOT_HEIGHT = 120;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 24;
const TEXT_HEIGHT = 16;
const LABEL_WIDTH = 52;
const VALUE_WIDTH = 32;
const MAX_BAR_WIDTH = 36;
// Tells 0% from a missing value.
const MIN_BAR_HEIGHT = 2;
const GRID_PERCENTS = [0, 50, 100];

const getY = (percent) => PLOT_TOP + PLOT_HEIGHT * (1 - percent / 100);

function describeBar({ label, percent }) {
  return `${label}: ${percent === null ? "nothing recorded" : `${percent}%`}`;
}

function ChartText({ centerX, top, color = "muted", children }) {
  return (
    <AppText
      variant="footnote"
      color={color}
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={[styles.text, { left: centerX - LABEL_WIDTH / 2, top }]}
    >
      {children}
    </AppText>
  );
}

function Plot({ bars, width }) {
  const palette = usePalette();
  const slotWidth = (width - AXIS_WIDTH) / bars.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const slots = bars.map((bar, index) => ({
    ...bar,
    centerX: AXIS_WIDTH + slotWidth * (index + 0.5),
    top: Math.min(getY(bar.percent), getY(0) - MIN_BAR_HEIGHT),
  }));
  const filledSlots = slots.filter((slot) => slot.percent !== null);
  const labelStep = Math.ceil(LABEL_WIDTH / slotWidth);
  const lastLabelIndex = bars.length - Math.ceil(labelStep / 2);
  const labelledSlots = slots.filter((slot, index) => (lastLabelIndex - index) % labelStep === 0);

  return (
    <View aria-hidden>
      <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
        {GRID_PERCENTS.map(getY).map((y) => (
          <Line key={y} x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={palette.field} />
        ))}
        {filledSlots.map(({ key, centerX, top }) => (
          <Rect
            key={key}
            x={centerX - barWidth / 2}
            y={top}
            width={barWidth}
            height={getY(0) - top}
            rx={barWidth / 5}
            fill={palette.link}
          />
        ))}
      </Svg>
      {GRID_PERCENTS.map((percent) => (
        <ChartText key={percent} centerX={VALUE_WIDTH / 2} top={getY(percent) - TEXT_HEIGHT / 2}>
          {percent}%
        </ChartText>
      ))}
      {slotWidth >= VALUE_WIDTH &&
        filledSlots.map(({ key, centerX, top, percent }) => (
          <ChartText key={key} centerX={centerX} top={top - TEXT_HEIGHT - 2} color="ink">
            {percent}%
          </ChartText>
        ))}
      {labelledSlots.map(({ key, centerX, label }) => (
        <ChartText key={key} centerX={centerX} top={getY(0) + 6}>
          {label}
        </ChartText>
      ))}
    </View>
  );
}

/**
 * `bars` is `[{ key, label, percent }]`; a null `percent` leaves a gap. A bar's label holds about
 * seven characters, and only as many labels as fit are drawn. `label` names the chart for screen readers.
 */
export function BarChart({ label, bars }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${bars.map(describeBar).join(", ")}`}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > AXIS_WIDTH && <Plot bars={bars} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  drawing: { position: "absolute" },
  text: { position: "absolute", width: LABEL_WIDTH },
});
