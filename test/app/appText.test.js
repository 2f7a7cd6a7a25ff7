import { render, screen } from "@testing-library/react-native";
import { AppText } from "@/components/AppText";

const TEXT = "Sent list.csv to m.okafor@school.example.";

it("lets only an e-mail address wrap at its punctuation", () => {
  render(<AppText>{TEXT}</AppText>);
  expect(screen.toJSON().children).toEqual([
    "Sent list.csv to m\u200B.okafor\u200B@school\u200B.example.",
  ]);
});

it("adds no invisible character to text that can be copied", () => {
  render(<AppText selectable>{TEXT}</AppText>);
  expect(screen.toJSON().children).toEqual([TEXT]);
});
