@font-face {
  font-family: Fredoka;
  font-weight: 600;
  src: url("/dev/heading-font.ttf");
}

:root {
  color-scheme: light dark;
  --paper: light-dark(#efebdd, #17141f);
  --card: light-dark(#ffffff, #241f31);
  --field: light-dark(#e6e2d2, #322b44);
  --ink: light-dark(#221b33, #f1edf7);
  --muted: light-dark(#574f64, #b7aec8);
  --violet: #6c47c2;
  --on-violet: #ffffff;
  --link: light-dark(#6c47c2, #bba4f6);
  --lilac: light-dark(#ddc2e2, #35284f);
  --plum: light-dark(#9a3570, #eba3cc);
  --apricot: #f5b764;
  --on-apricot: #221b33;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--paper);
  color: var(--ink);
  font:
    16px/1.4 Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
nav button,
.button,
.chip {
  font-family: Fredoka, sans-serif;
  font-weight: 600;
}

h2 {
  color: var(--plum);
  font-size: 20px;
}

button,
input,
select {
  min-height: 44px;
  border: 0;
  color: inherit;
  font: inherit;
}

input,
select {
  width: 100%;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--field);
}

button {
  background: none;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

::placeholder {
  color: var(--muted);
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: -3px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 16px;
  padding: 16px 24px;
  border-radius: 0 0 20px 20px;
  background: var(--violet);
  color: var(--on-violet);
}

.masthead h1 {
  font-size: 24px;
}

.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 24px 16px;
}

.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
  text-align: start;
}

.option {
  display: grid;
  min-height: auto;
  padding: 8px 12px;
  border-radius: 12px;
  text-align: left;
}

.option:hover {
  background: var(--field);
}

.option[aria-current="true"] {
  background: var(--lilac);
}

.button {
  flex: none;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--apricot);
  color: var(--on-apricot);
}

.button.secondary {
  border: 2px solid var(--link);
  background: var(--card);
  color: var(--link);
}

.muted {
  color: var(--muted);
  font-size: 14px;
}

.chip {
  flex: none;
  justify-self: start;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 13px;
}

.notice {
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 14px;
}

.notice:empty {
  display: none;
}

.success {
  background: light-dark(#dff3e7, #1b3a2b);
  color: light-dark(#1b6f45, #8fddb2);
}

.error {
  background: light-dark(#fbe3e0, #4a211e);
  color: light-dark(#b3261e, #ffb4ab);
}

.warning {
  background: light-dark(#fdefd0, #43330f);
  color: light-dark(#855500, #f7ce84);
}

.info {
  background: light-dark(#e2ebfb, #1f2f52);
  color: light-dark(#2b59ab, #afc8fa);
}
