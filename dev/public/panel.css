/* The simulator's panel and controls. The colour variables are the app's theme tokens. */

:where(.simulator) {
  color: var(--text);
  font:
    13px/1.4 Inter,
    system-ui,
    sans-serif;

  :where(h1, h2, p, fieldset, legend, button, dl, dd) {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  :where(h1, h2) {
    font-size: 18px;
    font-weight: 500;
  }

  :where(p, small, dt) {
    color: var(--quiet);
  }

  :where(button, label) {
    cursor: pointer;
  }

  button:active {
    opacity: 0.6;
  }

  :is(button:focus-visible, label:has(:focus-visible)) {
    outline: 2px solid var(--accentRing);
    outline-offset: -2px;
  }

  :is(legend, dt) {
    margin-bottom: 5px;
    color: var(--quiet);
    font-size: 11px;
    font-weight: 500;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  label {
    position: relative;
  }

  label input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: inherit;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 10px;
  background: var(--field);

  label {
    flex: auto;
    padding: 6px 8px;
    border-radius: 8px;
    color: var(--quiet);
    font-weight: 500;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--card);
    color: var(--accent);
    box-shadow: 0 1px 3px rgb(14 21 36 / 18%);
  }
}

.panel {
  display: grid;
  gap: 14px;
  padding: 20px;
  background: var(--card);

  header {
    display: flex;
    align-items: start;
    justify-content: space-between;
    gap: 12px;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .row.spread {
    gap: 10px;

    > * {
      flex: auto;
    }
  }

  button {
    padding: 7px 10px;
    border: 1px solid var(--hairline);
    border-radius: 8px;
    font-weight: 500;
  }

  header button {
    flex: none;
  }

  button:hover {
    background: var(--field);
  }

  [role='alert'] {
    margin-top: 6px;
    color: var(--falling);
  }
}

.rider {
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--navy);
  color: var(--onFill);
  --quiet: var(--navyQuiet);

  dl {
    display: grid;
    grid-template-columns: 3fr 5fr 3fr;
    gap: 8px;
  }

  dt {
    margin: 0;
  }

  dd {
    font-size: 15px;
    font-weight: 500;
  }

  [role='progressbar'] {
    height: 4px;
    border-radius: 2px;
    background: linear-gradient(90deg, var(--navyGood) var(--done), var(--navyControl) 0);
  }
}

.rides {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;

  label {
    padding: 7px 12px;
    border: 1px solid var(--hairline);
    border-radius: 10px;
    font-weight: 500;
    overflow-wrap: anywhere;
  }

  label:has(:checked) {
    border-color: var(--accent);
    background: var(--accentTint);
    color: var(--accent);
  }

  small {
    display: block;
    font-size: 12px;
    font-weight: 400;
  }

  button {
    border-style: dashed;
    border-radius: 10px;
    color: var(--accent);
  }

  button:nth-child(odd) {
    grid-column: span 2;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;

  &::before {
    content: '';
    width: 32px;
    height: 20px;
    border-radius: 10px;
    background: radial-gradient(circle, var(--onFill) 7px, transparent 8px) 0 / 20px no-repeat
      var(--outline);
    transition: background 150ms;
  }

  &:has(:checked)::before {
    background-color: var(--accentFill);
    background-position: 100%;
  }
}
