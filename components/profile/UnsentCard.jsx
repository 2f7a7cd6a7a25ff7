import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout/Row";

export function UnsentCard({
  title,
  content,
  tone,
  label,
  explanation,
  onOpen,
  onRetry,
  onDiscard,
}) {
  return (
    <Card>
      <Row isSpread>
        <AppText variant="strong">{title}</AppText>
        <Badge tone={tone} label={label} />
      </Row>
      {Boolean(content) && <AppText selectable>{content}</AppText>}
      <AppText variant="caption" color={tone}>
        {explanation}
      </AppText>
      <Row>
        {onOpen && <Button label="Open" variant="secondary" isCompact onPress={onOpen} />}
        {onRetry && <Button label="Retry" variant="secondary" isCompact onPress={onRetry} />}
        <Button label="Discard" variant="danger" isCompact onPress={onDiscard} />
      </Row>
    </Card>
  );
}
