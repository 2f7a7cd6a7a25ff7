import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { OptionRow } from "@/components/form/OptionRow";
import { SearchField } from "@/components/form/SearchField";
import { Divider } from "@/components/RowGroup";
import { matchesSearch } from "@/utils/formatText";

const MIN_SEARCHABLE_COUNT = 12;
const RADIO_GROUP_PROPS = { role: "radiogroup", "aria-orientation": "vertical" };

/** Closes with the chosen option's value. `options` are `{ value, label, description?, icon?, disabled? }`. */
export function OptionList({ options, value, onClose }) {
  const [search, setSearch] = useState("");
  const areActions = options.some((option) => option.icon);
  const isLong = options.length >= MIN_SEARCHABLE_COUNT;
  const matches = options.filter((option) => matchesSearch(option.label, search));
  // A long list opens with the current choice in view.
  const leadingOptions = matches.filter((option) => isLong && option.value === value);
  return (
    <>
      {isLong && <SearchField value={search} onChange={setSearch} background="field" />}
      <FlatList
        {...(!areActions && RADIO_GROUP_PROPS)}
        data={[...new Set([...leadingOptions, ...matches])]}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        style={styles.list}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="muted">
            {search ? "Nothing matches that search" : "There is nothing to choose from yet"}
          </AppText>
        }
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={areActions ? "button" : "radio"}
            isSelected={item.value === value}
            onPress={() => onClose(item.value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Wider than its rows, whose focus ring it would otherwise clip.
  list: { marginHorizontal: -12 },
  content: { paddingHorizontal: 12, paddingVertical: 2 },
});
