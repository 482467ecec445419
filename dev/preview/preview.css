/* The preview's own pages and sheets. The app's screens use none of this. */
body {
  background: #0e0e10;
  color-scheme: dark;
}
.preview {
  --accent: #ff8a4c;
  --surface: #19191c;
  --raised: #242428;
  --border: #2e2e33;
  --secondary: #9d9da6;
  color: #ededef;
  font:
    15px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}
.preview :is(h1, h2, h3, p) {
  margin: 0;
}
.preview :is(h1, h2) {
  font:
    17px/1.4 Inter_600SemiBold,
    system-ui,
    sans-serif;
}
.preview h3 {
  margin-top: 6px;
  color: var(--secondary);
  font:
    11px Inter_700Bold,
    system-ui,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.preview p {
  color: var(--secondary);
}
.preview :is(button, a) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}
.disconnected {
  display: grid;
  gap: 8px;
  margin: auto;
  padding: 32px;
  text-align: center;
}
.preview .row-list {
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.preview .row-list:empty {
  display: none;
}
.preview .row {
  display: flex;
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  align-items: center;
  gap: 12px;
  padding: 9px 14px;
  cursor: pointer;
}
.preview .row + .row {
  border-top: 1px solid var(--border);
}
.preview .row:hover {
  background: var(--raised);
}
.preview .row img {
  width: 72px;
  height: 40px;
  border-radius: 8px;
  background: #000;
  object-fit: contain;
}
.row-icon {
  display: grid;
  width: 40px;
  height: 40px;
  place-items: center;
  border-radius: 10px;
  background: #ff8a4c24;
  color: var(--accent);
}
.row-text {
  flex: 1;
  overflow-wrap: anywhere;
}
.row-text small {
  display: block;
  color: var(--secondary);
  font-size: 12.5px;
}
.system-sheet {
  width: 100%;
  max-width: 640px;
  margin-bottom: 0;
  padding: 0;
  border: 0;
  border-radius: 20px 20px 0 0;
  outline: 0;
  background: #202024;
}
.system-sheet::backdrop {
  background: rgb(0 0 0 / 68%);
}
.sheet-content {
  display: flex;
  box-sizing: border-box;
  max-height: 90vh;
  flex-direction: column;
  gap: 10px;
  padding: 10px 16px max(20px, env(safe-area-inset-bottom));
}
.sheet-content header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.preview .icon-button {
  display: grid;
  width: 44px;
  height: 44px;
  margin-right: -10px;
  place-items: center;
}
.preview .upload-row {
  position: relative;
  flex: none;
  border: 1px dashed #4a4a52;
  border-radius: 14px;
}
.preview .upload-row:focus-within {
  border-color: var(--accent);
}
/* Covers its row, so that the row also takes dropped files. */
.upload-row input {
  position: absolute;
  inset: 0;
  width: 100%;
  cursor: pointer;
  opacity: 0;
}
.position {
  display: grid;
  box-sizing: border-box;
  width: 24px;
  height: 24px;
  place-items: center;
  border: 1.5px solid #6c6c75;
  border-radius: 50%;
  font:
    12px Inter_700Bold,
    system-ui,
    sans-serif;
}
[aria-pressed='true'] > .position {
  border-color: var(--accent);
  background: var(--accent);
  color: #1a120c;
}
.preview .primary-button {
  height: 50px;
  flex: none;
  border-radius: 12px;
  background: var(--accent);
  color: #1a120c;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  text-align: center;
}
.preview .primary-button:disabled {
  background: var(--border);
  color: var(--secondary);
  cursor: default;
}

/* The tab labels set `allowFontScaling` to false, which react-native-web ignores. */
[role='tablist'] {
  text-size-adjust: 100%;
}
