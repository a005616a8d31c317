.system-dialog,
.dev-control {
  color-scheme: light dark;
  color: CanvasText;
  background: light-dark(#f2f2f7, #2c2c2e);
  font:
    13px system-ui,
    sans-serif;
}

.system-dialog {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  text-align: center;
  pointer-events: auto;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 35%);
}
.system-dialog h1 {
  margin: 18px 16px;
  font-size: 17px;
  font-weight: 600;
}
.system-dialog p {
  margin: -12px 16px 18px;
}
.system-dialog button {
  width: 100%;
  height: 44px;
  border: 0;
  border-top: 1px solid rgb(128 128 128 / 30%);
  outline: 0;
  background: none;
  color: light-dark(#0066d6, #4da3ff);
  font-size: 17px;
}
.system-dialog button:active {
  background: rgb(128 128 128 / 20%);
}
.system-dialog button[data-destructive='true'] {
  color: light-dark(#d70015, #ff6961);
}
.system-dialog .options {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
  max-height: 50vh;
  overflow-y: auto;
}
.system-dialog label {
  position: relative;
}
.system-dialog img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.system-dialog input {
  position: absolute;
  right: 2px;
  bottom: 2px;
}

.dev-control {
  position: fixed;
  top: 40%;
  left: 0;
  z-index: 1000000;
  border-radius: 0 8px 8px 0;
  opacity: 0.8;
}
.dev-control summary {
  padding: 8px 1px;
  font-size: 10px;
  list-style: none;
  cursor: pointer;
}
.dev-control:not([open]) summary {
  writing-mode: vertical-rl;
}
.dev-control[open] {
  padding: 0 10px 10px;
  box-shadow: 0 2px 12px rgb(0 0 0 / 40%);
  opacity: 1;
}
.dev-control label {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 4px;
}

/* Page zoom would otherwise take the pinch gestures. */
html {
  touch-action: pan-x pan-y;
}
