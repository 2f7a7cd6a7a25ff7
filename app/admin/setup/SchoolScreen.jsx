import { FamilyMailCard } from "@/components/admin/FamilyMailCard";
import { SchoolDetailsCard } from "@/components/admin/SchoolDetailsCard";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { QueryView } from "@/components/QueryView";
import { useSchool } from "@/hooks/admin/useSchool";

export function SchoolScreen() {
  const { schoolQuery, updateSchool } = useSchool();
  return (
    <Screen title="School" updatedAt={schoolQuery.dataUpdatedAt}>
      <ScrollBody onRefresh={schoolQuery.refetch}>
        <QueryView query={schoolQuery}>
          {(school) => (
            <>
              <FamilyMailCard school={school} onSave={updateSchool} />
              <SchoolDetailsCard key={`${school.name} ${school.timezone}`} school={school} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
