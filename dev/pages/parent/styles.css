.controls {
  flex: 0 1 330px;
}

#parent-list {
  gap: 0;
  max-height: clamp(300px, 100vh - 182px, 790px);
  overflow-y: auto;
}

#phone {
  display: flex;
  flex: 0 1 420px;
  flex-direction: column;
  height: clamp(560px, 100vh - 114px, 860px);
  overflow: hidden;
  border: 6px solid light-dark(var(--ink), var(--field));
  border-radius: 36px;
}

#phone > header {
  padding: 16px;
  background: var(--lilac);
}

#phone > header > strong {
  font-size: 22px;
  line-height: 1.2;
}

#phone > header .notice {
  margin-top: 8px;
}

#error-message {
  position: fixed;
  top: 12px;
  right: 16px;
  font-size: 16px;
}

#photo-viewer {
  margin: auto;
  border: 0;
  border-radius: 20px;
  background: var(--card);
}

#photo-viewer::backdrop {
  background: #000000b0;
}

#photo-viewer img {
  max-width: 80vw;
  max-height: 75vh;
  border-radius: 12px;
}

nav {
  display: flex;
  justify-content: space-between;
  padding: 12px 8px;
  border-radius: 20px 20px 0 0;
  background: var(--violet);
  color: var(--on-violet);
}

nav button {
  position: relative;
  flex: auto;
  padding: 0 4px;
  border-radius: 12px;
  font-size: 13px;
}

nav button:focus-visible {
  outline-color: var(--on-violet);
}

nav button[aria-current="true"] {
  background: #00000040;
}

.badge {
  flex: none;
  padding: 1px 7px;
  border-radius: 12px;
  background: var(--apricot);
  color: var(--on-apricot);
  font-size: 13px;
}

nav .badge {
  position: absolute;
  top: -6px;
  right: -4px;
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.scroller {
  flex: 1;
  grid-auto-rows: max-content;
  padding: 12px;
  overflow-y: auto;
}

.toolbar {
  display: grid;
  gap: 8px;
  padding: 12px;
  background: var(--card);
}

.fill {
  flex: 1;
}

.body-text {
  white-space: pre-wrap;
}

.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.photos button {
  padding: 0;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 12px;
  background: var(--field);
  object-fit: cover;
}

.bubble {
  display: grid;
  gap: 4px;
  justify-self: start;
  max-width: 82%;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--card);
}

.bubble.parent {
  justify-self: end;
  border-radius: 16px 16px 4px;
  background: var(--violet);
  color: var(--on-violet);
}

.bubble .photos {
  grid-template-columns: 180px;
}

.bubble small {
  justify-self: end;
}
