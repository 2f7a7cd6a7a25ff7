import { findFocusedRoute, getStateFromPath } from "@react-navigation/native";
import { SIGNED_IN_SCREENS } from "@/app/navigation/signedInScreens";
import { SIGNED_OUT_SCREENS } from "@/app/navigation/SignedOutNavigator";
import { toLinkingScreens } from "@/app/navigation/StackContainer";
import { CATALOGUE } from "../catalogue/catalogue.js";

const SIGNED_IN_LINKS = toLinkingScreens(SIGNED_IN_SCREENS);
const SIGNED_OUT_LINKS = toLinkingScreens(SIGNED_OUT_SCREENS);

function listScreenNames(links) {
  return Object.entries(links).flatMap(([name, link]) =>
    link.screens ? listScreenNames(link.screens) : name,
  );
}

function listShownScreenNames({ login, views }) {
  const screens = login ? SIGNED_IN_LINKS : SIGNED_OUT_LINKS;
  return views.map(({ path }) => {
    const [pathWithoutFragment] = path.split("#");
    return findFocusedRoute(getStateFromPath(pathWithoutFragment, { screens })).name;
  });
}

it("has a catalogue view for every screen in the linking tables", () => {
  const shownNames = Object.values(CATALOGUE).flatMap(listShownScreenNames);
  const linkedNames = [SIGNED_IN_LINKS, SIGNED_OUT_LINKS].flatMap(listScreenNames);
  expect(new Set(shownNames)).toEqual(new Set(linkedNames));
});
