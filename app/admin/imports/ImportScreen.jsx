import { CheckStep } from "@/components/imports/CheckStep";
import { ChooseFileStep } from "@/components/imports/ChooseFileStep";
import { ResultStep } from "@/components/imports/ResultStep";
import { ReviewStep } from "@/components/imports/ReviewStep";
import { useImportFlow } from "@/hooks/imports/useImportFlow";

const STEP_COMPONENTS = {
  choose: ChooseFileStep,
  check: CheckStep,
  review: ReviewStep,
  result: ResultStep,
};

export function ImportScreen() {
  const flow = useImportFlow();
  const Step = STEP_COMPONENTS[flow.step];
  return <Step flow={flow} />;
}
