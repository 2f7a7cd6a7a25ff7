import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useDialogs } from "@/hooks/useDialogs";
import { useIsWide } from "@/hooks/useIsWide";
import { useSchoolTime } from "@/hooks/useSchoolTime";
import { useSearch } from "@/hooks/useSearch";
import { isDateInRange } from "@/rules/roster";
import { getRosterQuery } from "@/services/cache/queries";
import { joinDetails, matchesSearch } from "@/utils/formatText";

function toGuardianOption({ id, name, relation, do_not_contact: isRestricted }) {
  return {
    value: id,
    label: name,
    icon: "chatbubble-outline",
    description: joinDetails(relation, isRestricted && "Do not contact"),
    disabled: isRestricted,
  };
}

export function useNewChat(classId) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { chooseOption } = useDialogs();
  const { today } = useSchoolTime();
  const search = useSearch();
  const query = useQuery(getRosterQuery(classId));

  const students = (query.data?.enrolments ?? [])
    .filter(
      (enrolment) =>
        isDateInRange(today, enrolment) && matchesSearch(enrolment.full_name, search.term),
    )
    .map(({ student_id: id, full_name: fullName }) => ({
      id,
      fullName,
      guardians: query.data.guardians.filter((guardian) => guardian.student_id === id),
    }));

  async function chooseGuardian(student) {
    const guardianId = await chooseOption({
      title: `Guardians of ${student.fullName}`,
      options: student.guardians.map(toGuardianOption),
    });
    if (!guardianId) return;
    if (isWide) navigation.popTo("Tabs", { screen: "Chat", params: { guardianId } });
    else navigation.replace("Thread", { guardianId });
  }

  return { query, search, students, chooseGuardian };
}
