import { Avatar } from "@/components/Avatar";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";

const INDICATOR_ICONS = {
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
};

/** `role` is "radio", "checkbox" or "button". */
export function OptionRow({ option, role, isSelected, onPress }) {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={icons && isSelected}
      disabled={option.disabled}
      leading={option.icon && <Avatar icon={option.icon} />}
      title={option.label}
      subtitle={option.description}
      trailing={
        icons && (
          <Icon
            name={isSelected ? icons.selected : icons.unselected}
            size={24}
            color={isSelected ? "link" : "muted"}
          />
        )
      }
      onPress={onPress}
    />
  );
}
