import { useSchool } from "@/hooks/admin/useSchool";

function listSetupSteps({ counts, family_mail: isMailingFamilies }) {
  return [
    {
      label: "Add your classes from a file",
      screen: "AdminImport",
      isDone: counts.classes > 0,
    },
    {
      label: "Add students and their guardians",
      screen: counts.students > 0 ? "AdminStudents" : "AdminImport",
      isDone: counts.guardians > 0,
    },
    {
      label: "Invite your staff",
      screen: "AdminStaff",
      isDone: (counts.staff > 1 || counts.assignments > 0) && counts.uninvited_staff === 0,
    },
    { label: "Link teachers to classes", screen: "AdminClasses", isDone: counts.assignments > 0 },
    { label: "Start mailing families", screen: "AdminSchool", isDone: isMailingFamilies },
  ];
}

export function useSetupSteps() {
  const { schoolQuery } = useSchool();
  const steps = schoolQuery.data ? listSetupSteps(schoolQuery.data) : [];
  return { schoolQuery, steps, nextStep: steps.find((step) => !step.isDone) };
}
