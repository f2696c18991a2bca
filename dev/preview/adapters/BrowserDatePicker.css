.date-picker {
  box-sizing: border-box;
  width: 340px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text-primary);
  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }
  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 12px;
  }
  label {
    display: grid;
    grid-column: 1 / -1;
    gap: 12px;
    font: 20px Nunito-ExtraBold;
  }
  input,
  button {
    min-width: 0;
    min-height: 52px;
    padding: 0 16px;
    border: 0;
    border-radius: 16px;
    font: 17px Nunito-Bold;
  }
  input {
    border: 1px solid var(--border);
    outline-color: var(--accent);
    background: var(--background);
    color: inherit;
  }
  button {
    background: var(--accent-container);
    color: var(--accent);
    cursor: pointer;
  }
  button[type='submit'] {
    background: var(--accent);
    color: var(--on-accent);
  }
  button:active {
    opacity: 0.8;
  }
}
