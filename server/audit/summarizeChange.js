// A description of a row is `{ name, note?, values, state?, studentId? }`. `note` identifies the row
// further when it is added or removed, and `values` maps a label to each value that can change.
// `state` is `{ value, summary }` for a value whose change gets a sentence of its own.

const formatWithNote = ({ name, note }) => (note ? `${name} (${note})` : name);

export function summarizeCreation(description) {
  return `Added ${formatWithNote(description)}`;
}

export function summarizeRemoval(description) {
  return `Removed ${formatWithNote(description)}`;
}

export function summarizeUpdate(previous, current) {
  const changes = Object.entries(current.values)
    .filter(([label, value]) => value !== previous.values[label])
    .map(
      ([label, value]) =>
        `${label} is now ${value ?? "blank"} (was ${previous.values[label] ?? "blank"})`,
    );
  const sentences = [];
  if (current.state?.value !== previous.state?.value) sentences.push(current.state.summary);
  if (changes.length > 0) sentences.push(`Changed ${previous.name}: ${changes.join("; ")}`);
  return sentences.join(". ") || `Saved ${current.name}`;
}
