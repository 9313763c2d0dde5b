.workbench {
  display: flex;
  flex: 1;
  gap: clamp(16px, 4vw, 56px);
  align-items: center;
  justify-content: center;
  background: #0b0c11;
  color: #f4efe6;
  font:
    14px/20px system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #2b2e38;
  border-radius: 52px;
}

.workbench aside {
  width: 290px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  color-scheme: dark;
}

.workbench h1 {
  margin: 0;
  font-size: 24px;
  line-height: 30px;
}

.workbench em {
  color: #f4b68e;
  font-style: normal;
}

.workbench h2 {
  margin: 22px 0 8px;
  color: #918f8d;
  font:
    500 11px/14px ui-monospace,
    monospace;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.workbench p {
  margin: 6px 0;
  color: #b5b2ae;
  overflow-wrap: anywhere;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 38px;
  border-bottom: 1px solid #f4efe614;
}

.workbench input {
  width: 18px;
  height: 18px;
  accent-color: #e8743a;
}

.workbench .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.workbench :is(button, select) {
  padding: 4px 12px;
  border: 1px solid #f4efe624;
  border-radius: 16px;
  background: #1b1e27;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.workbench :is(button, select):hover {
  border-color: #e8743a;
}
