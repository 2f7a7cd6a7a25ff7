import { RefreshControl } from "react-native";
import { usePalette } from "@/contexts/PaletteContext";
import { useAction } from "@/hooks/useAction";

// On Android the scroll view passes itself in as children, so all props are forwarded.
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const palette = usePalette();
  const refresh = useAction(onRefresh);
  return (
    <RefreshControl
      {...controlProps}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      tintColor={palette.link}
      colors={[palette.violet]}
    />
  );
}
