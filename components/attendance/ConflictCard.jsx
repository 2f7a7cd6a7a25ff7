import { Fragment } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/layout/Row";
import { useProfile } from "@/contexts/SessionContext";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { formatDayAndTime } from "@/utils/formatDates";
import { joinDetails } from "@/utils/formatText";

export function ConflictCard({ conflicts, remoteSave, onEditMarks }) {
  const isOwnSave = remoteSave.authorId === useProfile().user.id;
  const savedTime = formatDayAndTime(remoteSave.savedAt, useSchoolTime());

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
      <AppText variant="caption" color="muted">
        {`${isOwnSave ? "You" : remoteSave.authorName} saved different marks ${savedTime}.`}
      </AppText>
      {conflicts.map(({ local, remote }) => (
        <Fragment key={local.student_id}>
          <AppText variant="strong">{local.full_name}</AppText>
          <Row>
            {renderChoice("Mine", local)}
            {renderChoice(isOwnSave ? "Already saved" : "Theirs", remote)}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
