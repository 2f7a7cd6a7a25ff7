:root {
  color-scheme: light dark;
  --paper: #efebdd;
  --card: #fff;
  --field: #e6e2d2;
  --ink: #221b33;
  --muted: #574f64;
  --link: #6c47c2;
  --lilac: #ddc2e2;
  --plum: #9a3570;
  --success: #1b6f45;
  --success-tint: #dff3e7;
  --danger: #b3261e;
  --danger-tint: #fbe3e0;
  --info: #2b59ab;
  --info-tint: #e2ebfb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --paper: #17141f;
    --card: #241f31;
    --field: #322b44;
    --ink: #f1edf7;
    --muted: #b7aec8;
    --link: #bba4f6;
    --lilac: #35284f;
    --plum: #eba3cc;
    --success: #8fddb2;
    --success-tint: #1b3a2b;
    --danger: #ffb4ab;
    --danger-tint: #4a211e;
    --info: #afc8fa;
    --info-tint: #1f2f52;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--paper);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
body > * {
  padding: 0 max(16px, 50% - 280px);
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 24px 100px;
  margin-bottom: -80px;
  border-radius: 0 0 60% 0 / 0 0 90px 0;
  background: var(--lilac);
}
header svg {
  flex: none;
}
header strong {
  display: block;
  font:
    700 1.5rem/1.2 ui-rounded,
    system-ui,
    Roboto,
    sans-serif;
}
main,
form,
ol,
.card {
  display: grid;
  gap: 12px;
}
.card {
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 2px 6px #221b3314;
}
h1 {
  color: var(--plum);
  font-size: 1.3rem;
  line-height: 1.3;
}
h1 + .muted {
  margin-top: -8px;
}
.muted,
.staff small {
  color: var(--muted);
}
.typed {
  white-space: pre-wrap;
}
.notice {
  padding: 10px 12px;
  border-radius: 12px;
  outline: 0;
  background: var(--info-tint);
  color: var(--info);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
button,
.button,
textarea {
  width: 100%;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}
button {
  background: #f5b764;
  color: #221b33;
  cursor: pointer;
}
.button {
  text-align: center;
  text-decoration: none;
}
button,
.button,
label {
  font-weight: 700;
}
button:active,
.button:active {
  opacity: 0.7;
}
.secondary,
.plain,
a {
  background: none;
  color: var(--link);
}
.secondary {
  border: 2px solid;
}
textarea {
  background: var(--field);
  color: inherit;
  resize: vertical;
}
.photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  object-fit: cover;
}
img.full {
  aspect-ratio: auto;
}
ol {
  padding: 0;
  list-style: none;
}
li {
  display: grid;
  gap: 4px;
  justify-self: start;
  max-width: 88%;
  padding: 10px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--card);
}
li.parent {
  justify-self: end;
  border-radius: 20px 20px 6px;
  background: #6c47c2;
  color: #fff;
}
li.parent a {
  color: inherit;
}
footer a {
  display: block;
  margin: 12px 0;
  padding: 12px;
  text-align: center;
}
