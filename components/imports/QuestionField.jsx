import { DateField } from "@/components/form/DateTimeFields";
import { FieldFrame } from "@/components/form/FieldFrame";
import { OptionRow } from "@/components/form/OptionRow";
import { SelectField } from "@/components/form/SelectField";
import { RowGroup } from "@/components/RowGroup";
import { useDialogs } from "@/hooks/useDialogs";
import { classSchema } from "@/rules/roster";
import { joinDetails } from "@/utils/formatText";

const NEW_CLASS_OPTION = { value: "new", label: "A new class", description: "Type its name" };

function ChoiceQuestion({ question: { option, key, message, choices, answer, required }, flow }) {
  const givenAnswer = key ? flow.options[option]?.[key] : flow.options[option];
  return (
    <SelectField
      label={message}
      options={choices}
      value={givenAnswer ?? answer}
      placeholder={required ? undefined : "Left out until you choose"}
      onChange={(value) =>
        key ? flow.setEntries(option, { [key]: value }) : flow.changeOptions({ [option]: value })
      }
    />
  );
}

function ChoicesQuestion({ question: { option, message, choices, answer }, flow }) {
  const values = flow.options[option] ?? answer;
  return (
    <FieldFrame label={message}>
      <RowGroup>
        {choices.map((choice) => (
          <OptionRow
            key={choice.value}
            option={choice}
            role="checkbox"
            isSelected={values.includes(choice.value)}
            onPress={() =>
              flow.setMembership(option, [choice.value], !values.includes(choice.value), values)
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

function DateQuestion({ question: { option, message, answer }, flow }) {
  return (
    <DateField
      label={message}
      value={flow.options[option] ?? answer}
      onChange={(date) => date && flow.changeOptions({ [option]: date })}
    />
  );
}

/** Answered by a column, which ends the question, or by one class for every row. */
function ClassQuestion({ question, flow }) {
  const { promptText } = useDialogs();
  const className = flow.options.class_name;
  const classNames = new Set(
    [className, ...question.choices.map((choice) => choice.value)].filter(Boolean),
  );
  const options = [
    NEW_CLASS_OPTION,
    ...flow.preview.columns
      .filter(({ field, samples }) => samples.length > 0 && [null, "section"].includes(field))
      .map(({ header, samples }) => ({
        value: `column ${header}`,
        label: `The column “${header}”`,
        description: joinDetails(...samples),
        header,
      })),
    ...[...classNames].map((name) => ({ value: `class ${name}`, label: name, name })),
  ];

  async function chooseAnswer(value) {
    const option = options.find((item) => item.value === value);
    if (option.header) {
      flow.setEntries("columns", { class: option.header });
      return;
    }
    const name =
      option.name ??
      (await promptText({
        title: "New class",
        label: "Class name",
        schema: classSchema.entries.name,
        confirmLabel: "Use this name",
      }));
    if (name) flow.changeOptions({ class_name: name });
  }

  return (
    <SelectField
      label={question.message}
      options={options}
      value={className && `class ${className}`}
      onChange={chooseAnswer}
    />
  );
}

const QUESTION_COMPONENTS = {
  choice: ChoiceQuestion,
  choices: ChoicesQuestion,
  date: DateQuestion,
  class: ClassQuestion,
};

export function QuestionField({ question, flow }) {
  const Question = QUESTION_COMPONENTS[question.type];
  return <Question question={question} flow={flow} />;
}
