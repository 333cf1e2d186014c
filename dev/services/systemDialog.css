.system-dialog {
  width: 280px;
  padding: 20px;
  border-radius: 24px;
  background: var(--preview-surface);
  color: var(--preview-text);
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog form {
  display: grid;
  gap: 8px;
}

.system-dialog small {
  color: var(--preview-text-muted);
}

.system-dialog p {
  margin-bottom: 8px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
