import { Fragment } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout/Row";
import { joinDetails } from "@/utils/formatText";

export function ConflictCard({ conflicts, onEditMarks }) {
  function renderChoice(owner, { student_id: studentId, full_name: fullName, status, note }) {
    const label = `${owner}: ${joinDetails(status, note)}`;
    return (
      <Button
        label={label}
        aria-label={`${label}, ${fullName}`}
        variant="secondary"
        isCompact
        onPress={() => onEditMarks([studentId], { status, note })}
      />
    );
  }

  return (
    <Card title="Which is right?">
      {conflicts.map(({ local, remote }) => (
        <Fragment key={local.student_id}>
          <AppText variant="strong">{local.full_name}</AppText>
          <Row>
            {renderChoice("Mine", local)}
            {renderChoice("Other device", remote)}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
