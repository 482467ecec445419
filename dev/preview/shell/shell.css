.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 44px;
  background: radial-gradient(circle at 40% 40%, #2c2830, #141416 70%);
}
.phone {
  display: flex;
  overflow: hidden;
  width: 390px;
  height: min(844px, 100vh - 36px);
  flex: none;
  flex-direction: column;
  border-radius: 36px;
  background: #0e0e10;
  box-shadow:
    0 0 0 7px #000,
    0 0 0 9px #45454d,
    0 28px 70px rgb(0 0 0 / 60%);
}
.status-bar {
  display: flex;
  height: 44px;
  align-items: center;
  gap: 7px;
  padding: 0 26px 0 34px;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
}
.status-bar span {
  flex: 1;
}
.phone iframe {
  min-height: 0;
  flex: 1;
  border: 0;
}
.switch-panel {
  display: grid;
  width: 270px;
  gap: 10px;
  font-size: 13.5px;
}
.switch-panel select {
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}
.switch-panel input {
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat #4a4a52;
  cursor: pointer;
  transition: background 0.15s;
}
.switch-panel input:checked {
  background-color: var(--accent);
  background-position: right;
}
