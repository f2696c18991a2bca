.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
  p {
    font-size: 14px;
  }
  .button {
    min-height: 36px;
    padding: 0 12px;
    border-radius: 12px;
    font-size: 14px;
  }
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 16px;
  background: var(--accent-container);
  color: var(--accent);
  font: 15px Nunito-ExtraBold;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition:
    scale 100ms,
    opacity 100ms;
  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }
  &:hover {
    opacity: 0.85;
  }
  &:active {
    scale: 0.97;
  }
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.button-row {
  display: flex;
  grid-column: 1 / -1;
  gap: 6px;
  .button {
    flex: 1;
    padding: 0;
  }
}

.device-controls {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 10px;
  & + & {
    margin-top: 4px;
    padding-top: 14px;
    border-top: 1px solid var(--border);
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 14px;
  cursor: pointer;
  input {
    width: 40px;
    height: 24px;
    margin: 0;
    padding: 3px;
    border-radius: 12px;
    background: var(--text-secondary);
    cursor: inherit;
    appearance: none;
  }
  input::before {
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--surface);
    content: '';
    transition: translate 150ms;
  }
  input:checked {
    background: var(--accent);
  }
  input:checked::before {
    translate: 16px;
  }
}

.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  padding: 10px 10px 10px 14px;
  border-radius: 16px;
  background: var(--background);
  p {
    overflow: hidden;
    font-size: 13px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.sign-in-code {
  font-family: Nunito-ExtraBold;
  letter-spacing: 0.08em;
  user-select: all;
}
