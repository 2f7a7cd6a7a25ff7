import { useQueries } from "@tanstack/react-query";
import { useCallback } from "react";
import { useSelectedClass } from "@/hooks/useSelectedClass";
import { getRosterQuery } from "@/services/cache/queries";

function listContacts(roster, assignedClass) {
  return roster.guardians.map((guardian) => ({
    guardian_id: guardian.id,
    guardian_name: guardian.name,
    relation: guardian.relation,
    has_account: guardian.has_account,
    do_not_contact: guardian.do_not_contact,
    is_open: !guardian.do_not_contact,
    student_name: roster.enrolments.find(
      (enrolment) => enrolment.student_id === guardian.student_id,
    )?.full_name,
    class_label: assignedClass.label,
  }));
}

/** The guardians of all the teacher's classes by id, from the stored rosters, with a thread's field names. */
export function useContacts() {
  const { classes } = useSelectedClass();
  const combine = useCallback(
    (results) =>
      new Map(
        results
          .flatMap(({ data }, index) => (data ? listContacts(data, classes[index]) : []))
          .map((contact) => [contact.guardian_id, contact]),
      ),
    [classes],
  );
  return useQueries({
    queries: classes.map(({ id }) => ({ ...getRosterQuery(id), refetchOnMount: false })),
    combine,
  });
}
