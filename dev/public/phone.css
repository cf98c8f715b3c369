/* The app's page, and what a phone's system draws over it. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

.starting {
  display: grid;
  flex: 1;
  place-items: center;
  margin: 0;
  padding: 48px;
  background: #172033;
  color: #c7d6fe;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  grid-template: 47px 1fr 21px / 1fr 34% 1fr;
  place-items: center;
  font-size: 15px;
  font-weight: 500;
  pointer-events: none;

  &::before,
  &::after {
    content: '';
    border-radius: 16px;
  }

  &::before {
    grid-area: 1 / 2;
    width: 84%;
    height: 29px;
    background: #090d17;
  }

  &::after {
    grid-area: 3 / 2;
    width: 100%;
    height: 5px;
    background: currentColor;
  }

  time {
    padding: 1px 9px;
    border-radius: 12px;
    font-variant-numeric: tabular-nums;
  }

  /* Drawn rather than written, so that a test of the app's text never finds it. */
  time::before {
    content: attr(datetime);
  }

  .locating {
    background: var(--accentFill);
    color: var(--onFill);
  }
}

.system-screen,
.drawer {
  box-sizing: border-box;
  border: 0;
  outline: 0;
  background: var(--card);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }
}

.system-screen button {
  min-height: 48px;
  color: var(--accent);
  font-size: 16px;
}

.prompt {
  width: 286px;
  padding: 20px 0 0;
  border-radius: 16px;
  text-align: center;

  h2,
  p {
    padding: 0 20px 8px;
  }

  footer {
    display: flex;
    margin-top: 10px;
    border-top: 1px solid var(--hairline);
  }

  button {
    flex: 1;
  }

  button + button {
    border-left: 1px solid var(--hairline);
    font-weight: 500;
  }
}

.settings {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 56px 20px;

  h2 {
    margin: 8px 0 20px;
    font-size: 28px;
  }

  .choices {
    flex-direction: column;
  }

  .choices label {
    padding: 14px 16px;
    font-size: 16px;
    text-align: left;
  }
}

/* Narrower than the margin that the app keeps beside its controls. */
.handle {
  position: fixed;
  top: 44%;
  left: 0;
  width: 12px;
  height: 64px;

  &::before {
    content: '';
    position: absolute;
    inset: 12px 7px 12px 0;
    border-radius: 0 5px 5px 0;
    background: var(--outline);
  }
}

.drawer {
  width: min(400px, 100% - 32px);
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
}

.town {
  position: absolute;
  inset: 0;
  overflow: clip;
  pointer-events: none;

  canvas {
    position: absolute;
    translate: -50% -50%;
    will-change: transform;
  }

  /* Clear of the chips on the big map, and at the very top of a small one. */
  p {
    position: absolute;
    inset: clamp(6px, 50% - 110px, 84px) 0 auto;
    margin: 0;
    font: 11px Inter;
    text-align: center;
  }
}
