import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";

const GROUPS = ["Your school", "Office", "Records"];

export function AdminMenu({ screens, activeName, onOpen }) {
  return GROUPS.map((group) => (
    <Card key={group} title={group}>
      <RowGroup>
        {screens
          .filter(({ menu }) => menu?.group === group)
          .map(({ name, title, menu }) => (
            <ListRow
              key={name}
              leading={
                <Avatar
                  icon={name === activeName ? menu.icon.replace("-outline", "") : menu.icon}
                />
              }
              title={title}
              titleVariant={name === activeName ? "bold" : "strong"}
              subtitle={menu.description}
              onPress={() => onOpen(name)}
            />
          ))}
      </RowGroup>
    </Card>
  ));
}
