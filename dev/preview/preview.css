html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
.preview {
  display: flex;
  width: 100%;
  height: 100%;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: hidden;
}
.phone * {
  scrollbar-width: none;
}

.panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 1;
  display: none;
  box-sizing: border-box;
  width: min(340px, 100% - 24px);
  padding: 16px 20px;
  overflow-y: auto;
  background: #1c1b24;
  color: #d8d4e0;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.panel[data-expanded="true"] {
  display: block;
}
.panel h1 {
  margin: 0 0 4px;
  font-size: 15px;
}
.panel-sections {
  columns: 280px;
  column-gap: 28px;
}

.panel section {
  padding-top: 18px;
  break-inside: avoid;
}

.panel h2 {
  margin: 0 0 8px;
  color: #f0b86e;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.panel output,
.panel p {
  flex-basis: 100%;
  margin: 0;
  color: #a9a3b5;
  font-variant-numeric: tabular-nums;
}
.panel output {
  padding: 6px 10px;
  border-radius: 8px;
  background: #121118;
  overflow-wrap: anywhere;
}

.panel output b {
  margin-right: 4px;
  color: #d8d4e0;
  font-weight: 600;
}

.panel [role="alert"] {
  color: #f2a79e;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  max-width: 100%;
  min-height: 30px;
  margin-right: 6px;
}
.panel :is(button, select, input) {
  min-width: 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #33313f;
  color: inherit;
  font: inherit;
  accent-color: #f0b86e;
}
.panel button {
  cursor: pointer;
}
.panel button:hover {
  background: #423f52;
}
.panel button[aria-pressed="true"] {
  background: #3a2c1a;
  color: #fbddb0;
}

.panel button:disabled {
  cursor: progress;
  opacity: 0.5;
}
.panel-controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

/* A sliver at the left edge, so it covers nothing of the app. */
.panel-toggle {
  position: fixed;
  top: 45%;
  left: 0;
  z-index: 2;
  width: 6px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #7a748a;
  opacity: 0.25;
  cursor: pointer;
}
.panel-toggle:is(:hover, :focus-visible, [aria-expanded="true"]) {
  width: 20px;
  opacity: 1;
}

@media (min-width: 800px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #2b2933;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow: 0 0 0 8px #07060b;
  }
  .panel {
    position: static;
    display: block;
    max-height: min(860px, 100% - 16px);
    border-radius: 16px;
  }
  .panel-toggle {
    display: none;
  }
}

@media (min-width: 1200px) {
  .panel {
    width: 700px;
  }
}
