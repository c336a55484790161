/* The consent page and the mail inbox. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f6, #111214);
  --surface: light-dark(#fff, #1c1e21);
  --text: light-dark(#14161a, #f1f2f4);
  --text-muted: light-dark(#5b616b, #a4aab3);
  --border: light-dark(#d9dce1, #33363c);
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  justify-content: space-between;
  padding: 16px;
  background: #000;
  color: #fff;
}
header span {
  color: #b9bec6;
}
main,
footer {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
}
h1 {
  margin: 12px 0 8px;
  font-size: 26px;
  line-height: 1.15;
}
p,
small {
  color: var(--text-muted);
}
pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
fieldset {
  min-width: 0;
  margin: 24px 0 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}
.card {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 16px;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--text);
}
.grow {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}
footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  background: var(--background);
}
button {
  min-height: 50px;
  border: 1px solid var(--text-muted);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
}
button:active {
  opacity: 0.7;
}
button.primary {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}
