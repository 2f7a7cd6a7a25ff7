import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { TypedText } from "@/components/TypedText";

/** The full text of an entry, activity or broadcast. */
export function FullTextCard({ header, title, details, body, photoKeys = [], children }) {
  return (
    <Card>
      {header}
      <View>
        <AppText variant="headline" color="plum" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {details}
        </AppText>
      </View>
      {Boolean(body) && <TypedText>{body}</TypedText>}
      <PhotoGrid photoKeys={photoKeys} />
      {children}
    </Card>
  );
}
