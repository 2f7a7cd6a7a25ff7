import { ClassPicker } from "@/components/ClassPicker";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { NoClassesMessage } from "@/components/NoClassesMessage";
import { QueryView } from "@/components/QueryView";
import { useSelectedClass } from "@/hooks/useSelectedClass";

/** Renders `component` for the remembered class, with the `screenProps` that give its Screen the class picker. */
export function ClassScope({ title, leading = "home", component: Content }) {
  const { classesQuery, classes, selectedClass, selectClass } = useSelectedClass();
  if (selectedClass) {
    const actions = (
      <ClassPicker classes={classes} value={selectedClass.id} onChange={selectClass} />
    );
    return <Content assignedClass={selectedClass} screenProps={{ title, leading, actions }} />;
  }
  return (
    <Screen title={title} leading={leading}>
      <ScrollBody onRefresh={classesQuery.refetch}>
        <QueryView query={classesQuery}>{() => <NoClassesMessage />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
