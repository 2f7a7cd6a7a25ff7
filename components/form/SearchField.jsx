import { TextBox } from "@/components/form/TextBox";
import { Icon } from "@/components/Icon";
import { MAX_NAME_LENGTH } from "@/rules/fields";

export function SearchField({ background = "card", ...boxProps }) {
  return (
    <TextBox
      label="Search"
      placeholder="Search"
      enterKeyHint="search"
      clearButtonMode="while-editing"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      background={background}
      leading={<Icon name="search-outline" size={20} color="muted" />}
      {...boxProps}
    />
  );
}
