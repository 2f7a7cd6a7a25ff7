import { FAMILY_ENDPOINTS } from "@/config/familyEndpoints";
import { useApiQuery } from "@/hooks/useApiQuery";

const TOPICS = ["diary", "attendance"];

export function useClassFamilies(classId) {
  return useApiQuery(FAMILY_ENDPOINTS.classFamilies(classId), { topics: TOPICS });
}

export function useStudentFamily(studentId) {
  return useApiQuery(FAMILY_ENDPOINTS.studentFamily(studentId), { topics: TOPICS });
}
