import { ENDPOINTS } from "@/config/endpoints";
import { useApiQuery } from "@/hooks/useApiQuery";

const TOPICS = ["diary", "attendance"];

export function useClassFamilies(classId) {
  return useApiQuery(ENDPOINTS.classFamilies(classId), { topics: TOPICS });
}

export function useStudentFamily(studentId) {
  return useApiQuery(ENDPOINTS.studentFamily(studentId), { topics: TOPICS });
}
