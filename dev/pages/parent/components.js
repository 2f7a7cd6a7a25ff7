import { createElement, createText } from "../shared/dom.js";
import { createActionHandler, showError } from "./actions.js";

export function createButton(classNames, action, ...children) {
  return createElement(
    `button.${classNames}`,
    { type: "button", onclick: createActionHandler(action) },
    ...children,
  );
}

export function createCardHeader(tone, label, detail) {
  return createElement(
    "div.row",
    {},
    createText(`span.chip.${tone}`, label),
    createText("span.muted", detail),
  );
}

// An img element cannot send the Authorization header.
async function loadPhoto(api, image, path) {
  const objectUrl = URL.createObjectURL(await api.get(path));
  image.onload = () => URL.revokeObjectURL(objectUrl);
  image.src = objectUrl;
}

async function openPhotoViewer(api, photoKey) {
  const viewer = document.getElementById("photo-viewer");
  await loadPhoto(api, viewer.querySelector("img"), `/photos/${photoKey}`);
  viewer.showModal();
}

export function createPhotoGrid(api, photoKeys) {
  if (photoKeys.length === 0) return null;
  const thumbnails = photoKeys.map((photoKey, index) => {
    const image = createElement("img", { alt: `Photo ${index + 1}` });
    loadPhoto(api, image, `/photos/${photoKey}?size=thumb`).catch(showError);
    return createButton("thumbnail", () => openPhotoViewer(api, photoKey), image);
  });
  return createElement("div.photos", {}, thumbnails);
}

/** A screen that lists the pages of `path`. A screen is `{ elements, refresh() }`. */
export function createListScreen({ api, path, emptyMessage, createCard }) {
  const list = createElement(
    "div.stack.scroller",
    { tabIndex: 0 },
    createText("p.muted", "Loading…"),
  );

  async function loadCards(cursor) {
    const { items, next } = await api.get(
      cursor ? `${path}?${new URLSearchParams({ cursor })}` : path,
    );
    if (!next) return items.map(createCard);
    const moreButton = createButton(
      "button.secondary",
      async () => moreButton.replaceWith(...(await loadCards(next))),
      "Show more",
    );
    return [...items.map(createCard), moreButton];
  }

  return {
    elements: [list],
    async refresh() {
      const cards = await loadCards(null);
      list.replaceChildren(...(cards.length > 0 ? cards : [createText("p.card", emptyMessage)]));
    },
  };
}
