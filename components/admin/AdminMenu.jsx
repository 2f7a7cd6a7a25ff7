import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";

const GROUP_TITLES = ["Your school", "Office", "Records"];

export function listMenuGroups(screens) {
  return GROUP_TITLES.map((title) => ({
    title,
    screens: screens.filter(({ menu }) => menu?.group === title),
  }));
}

export function AdminMenu({ screens, onOpen }) {
  return listMenuGroups(screens).map((group) => (
    <Card key={group.title} title={group.title}>
      <RowGroup>
        {group.screens.map(({ name, title, menu }) => (
          <ListRow
            key={name}
            leading={<Avatar icon={menu.icon} />}
            title={title}
            subtitle={menu.description}
            onPress={() => onOpen(name)}
          />
        ))}
      </RowGroup>
    </Card>
  ));
}
