import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ColumnsCard } from "@/components/imports/ColumnsCard";
import { PreviewErrorNotice } from "@/components/imports/PreviewErrorNotice";
import { QuestionField } from "@/components/imports/QuestionField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Notice } from "@/components/Notice";
import { formatCount, joinDetails } from "@/utils/formatText";

export function CheckStep({ flow }) {
  const { preview } = flow;
  const questions = [...preview.questions, ...preview.answered_questions].sort(
    (first, second) => first.index - second.index,
  );
  const openCount = preview.questions.filter((question) => question.required).length;
  const fileError = preview.problems.find(
    (problem) => problem.severity === "error" && problem.row === null,
  );

  const footer = (
    <>
      <PreviewErrorNotice flow={flow} />
      <Button
        label={
          openCount > 0 ? `${formatCount(openCount, "question")} to answer` : "See the changes"
        }
        disabled={openCount > 0 || Boolean(fileError || flow.errorMessage)}
        isBusy={flow.isLoading}
        onPress={flow.startReview}
      />
    </>
  );

  return (
    <Screen
      title="Check the file"
      subtitle={joinDetails("Step 1 of 2", flow.fileName)}
      footer={footer}
    >
      <ScrollBody>
        <Notice message={fileError?.message} />
        <Card title="About this file">
          {questions.map((question) => (
            <QuestionField
              key={`${question.option} ${question.key}`}
              question={question}
              flow={flow}
            />
          ))}
        </Card>
        {preview.columns.length > 0 && (
          <ColumnsCard
            kind={preview.kind}
            columns={preview.columns}
            onChange={(entries) => flow.setEntries("columns", entries)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
