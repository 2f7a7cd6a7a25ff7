import { Avatar } from "@/components/Avatar";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";

const INDICATOR_ICONS = {
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
};

function getIndicatorProps(icons, { isSelected, isDisabled }) {
  if (isSelected) return { name: icons.selected, color: "link" };
  return { name: isDisabled ? "lock-closed-outline" : icons.unselected, color: "muted" };
}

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
            size={24}
            {...getIndicatorProps(icons, { isSelected, isDisabled: option.disabled })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
