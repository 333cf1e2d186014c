.date-picker {
  display: grid;
  grid-template: 44px 28px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
  color: var(--preview-text);
}

.date-picker time {
  grid-column: span 5;
  justify-self: start;
  padding-left: 12px;
  font-family: MPLUSRounded1c-Bold;
}

.date-picker small {
  color: var(--preview-text-muted);
}

.date-picker button {
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.date-picker button:active {
  background: var(--preview-border);
}

.date-picker button:disabled {
  opacity: 0.3;
}

.date-picker button[aria-pressed='true'] {
  background: var(--preview-primary);
  color: var(--preview-on-primary);
}
