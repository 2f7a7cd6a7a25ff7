import { useCallback } from "react";
import { NoPeriodMessage } from "@/components/attendance/NoPeriodMessage";
import { RegisterFooter } from "@/components/attendance/RegisterFooter";
import { RegisterNotices } from "@/components/attendance/RegisterNotices";
import { RegisterSelector } from "@/components/attendance/RegisterSelector";
import { StudentMarkRow } from "@/components/attendance/StudentMarkRow";
import { UndoEditsButton } from "@/components/attendance/UndoEditsButton";
import { Button } from "@/components/Button";
import { ClassScope } from "@/components/layout/ClassScope";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryList } from "@/components/QueryList";
import { ClassReportLink } from "@/components/reports/ClassReportLink";
import { StatusMessage } from "@/components/StatusMessage";
import { useRegister } from "@/hooks/attendance/useRegister";
import { useRegisterSelection } from "@/hooks/attendance/useRegisterSelection";

function RegisterScreen({ assignedClass, selection, screenProps }) {
  const register = useRegister(assignedClass, selection);
  const { id: registerId, query, savedMarks, readOnlyReason, editMarks, editNote } = register;
  const isEditable = savedMarks.length > 0 && !readOnlyReason;
  const renderMark = useCallback(
    (mark) => (
      <StudentMarkRow
        registerId={registerId}
        savedMark={mark}
        isReadOnly={!isEditable}
        onEditMarks={editMarks}
        onEditNote={editNote}
      />
    ),
    [registerId, isEditable, editMarks, editNote],
  );

  return (
    <Screen
      {...screenProps}
      offlineMessage="Registers will send when you reconnect"
      footer={savedMarks.length > 0 && <RegisterFooter register={register} />}
    >
      <QueryList
        query={query}
        items={savedMarks}
        getKey={(mark) => mark.student_id}
        isGrouped
        bottomPadding={8}
        header={
          <>
            <RegisterSelector selection={selection} />
            <RegisterNotices register={register} />
            {isEditable && (
              <Button
                label="Mark all present"
                icon="checkmark-done"
                variant="secondary"
                onPress={register.markAllPresent}
              />
            )}
          </>
        }
        footer={
          <>
            {isEditable && <UndoEditsButton register={register} />}
            <ClassReportLink assignedClass={assignedClass} />
          </>
        }
        empty={
          <StatusMessage
            icon="people-outline"
            message={`${assignedClass.label} has no students on this date. Your school admin can add them.`}
          />
        }
        renderItem={renderMark}
      />
    </Screen>
  );
}

function ClassAttendance({ assignedClass, screenProps }) {
  const selection = useRegisterSelection(assignedClass);
  if (selection.mode)
    return (
      <RegisterScreen
        assignedClass={assignedClass}
        selection={selection}
        screenProps={screenProps}
      />
    );
  return (
    <Screen {...screenProps}>
      <ScrollBody>
        <RegisterSelector selection={selection} />
        <NoPeriodMessage classLabel={assignedClass.label} />
        <ClassReportLink assignedClass={assignedClass} />
      </ScrollBody>
    </Screen>
  );
}

export function AttendanceTab() {
  return <ClassScope title="Attendance" component={ClassAttendance} />;
}
