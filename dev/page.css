/* The page around the app: the phone's frame, its system screens, and the panel. */

/* On a phone, a field of several lines grows with its text. */
#root textarea {
  field-sizing: content;
}

/* A browser would take a finger on the handle for scrolling. */
#root [data-testid='drag-handle'] {
  touch-action: none;
}

aside,
.system,
.system-picker {
  color: #e6edf3;
  color-scheme: dark;
  font:
    13px/1.4 plex-latin-regular,
    system-ui,
    sans-serif;
}
:is(aside, .system) :is(p, h1, ul) {
  margin: 0;
  padding: 0;
}
:is(aside, .system, .system-picker) :is(button, select, output, input:not([type])) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 32px;
  padding: 6px 8px;
  border: 1px solid #3a4356;
  border-radius: 8px;
  background: #1c2230;
  color: inherit;
  font: inherit;
}
:is(aside, .system, .system-picker) button {
  cursor: pointer;
}
:is(aside, .system, .system-picker) button:hover {
  border-color: #60a5fa;
}
aside button:disabled {
  opacity: 0.5;
  cursor: default;
}
.quiet {
  color: #9da7b3;
}
.up {
  color: #22c55e;
}
.down {
  color: #f87171;
}
.warning {
  color: #f59e0b;
}

.shade {
  display: grid;
  gap: 6px;
  list-style: none;
  text-align: left;
}
.shade li {
  padding: 8px 12px;
  border-radius: 10px;
  background: #232b3b;
}

.app {
  display: flex;
  position: absolute;
  inset: 0;
}
.behind-lock,
body:has(.behind-lock) > div:not(#root) {
  visibility: hidden;
}

.system {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding: 56px 20px 28px;
  overflow: auto;
  overflow-wrap: anywhere;
  background: #0e1117;
  font-size: 15px;
  text-align: center;
}
.system .time {
  font-size: 52px;
  font-weight: 400;
}
.system section {
  display: grid;
  gap: 8px;
  margin-block: auto;
}
.system .price {
  font:
    36px plex-latin-monoMedium,
    monospace;
}
.system > button {
  margin-top: auto;
}
#root .system button {
  flex: none;
  min-height: 52px;
  border-radius: 12px;
}
#root .system .primary {
  border-color: #2563eb;
  background: #2563eb;
  color: #fff;
  font-size: 19px;
}
.system-picker {
  display: grid;
  gap: 8px;
  width: 220px;
  border: 0;
  border-radius: 16px;
  background: #161b22;
}

.panel {
  display: none;
  box-sizing: border-box;
  position: fixed;
  z-index: 10000;
  inset: auto 0 0;
  max-height: 60%;
  padding: 16px;
  overflow: auto;
  border-radius: 16px 16px 0 0;
  background: #161b22;
  box-shadow: 0 0 0 1px #2a3140;
}
.panel.unfolded {
  display: block;
}
.panel .intro strong {
  color: #f59e0b;
}
.panel fieldset {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
  min-width: 0;
  margin: 16px 0 0;
  padding: 6px 0 0;
  border: 0;
}
.panel legend {
  padding: 0;
  color: #9da7b3;
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel .line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.panel .line > :not(.check) {
  flex: 1 1 auto;
}
.panel .line > :is(select, output) {
  width: 40%;
}
.panel .check {
  display: flex;
  align-items: center;
  gap: 2px;
  margin-right: 8px;
}
.panel output {
  text-align: center;
}
.panel .line output.lit {
  border-color: #f59e0b;
  color: #f59e0b;
}
/* It sits in the screens' margin, where it covers nothing. */
aside > button.fold[aria-expanded] {
  position: fixed;
  z-index: 10000;
  top: 45%;
  right: 0;
  padding: 14px 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  font-size: 10px;
  writing-mode: vertical-rl;
}

@media (min-width: 860px) {
  body {
    background: #cbd5e1;
    --height: min(844px, 100vh - 40px);
    --top: calc(50% - var(--height) / 2);
  }
  /* Sheets open in elements of their own under the body, and belong inside the frame too. */
  #root,
  body > div:has([aria-modal]) {
    position: fixed;
    top: var(--top);
    left: calc(50% - 415px);
    width: 390px;
    border-radius: 28px;
    contain: paint;
  }
  body > #root,
  body > div:has([aria-modal]) {
    height: var(--height);
  }
  #root {
    box-shadow:
      0 0 0 8px #0f172a,
      0 20px 50px #0f172a55;
  }
  .panel {
    display: block;
    inset: var(--top) auto auto calc(50% + 5px);
    width: 420px;
    max-height: var(--height);
    border-radius: 16px;
  }
  .fold {
    display: none;
  }
}
