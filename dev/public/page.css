:root {
  color-scheme: light dark;
  --preview-background: light-dark(#e8edf3, #060a14);
  --preview-surface: light-dark(#ffffff, #162032);
  --preview-border: light-dark(#d5dde8, #26334a);
  --preview-text: light-dark(#0f172a, #f1f5f9);
  --preview-text-muted: light-dark(#526177, #9aa9bf);
  --preview-primary: light-dark(#0f766e, #2dd4bf);
  --preview-on-primary: light-dark(#ffffff, #042f2e);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--preview-background);
  color: var(--preview-text);
  font-family: MPLUSRounded1c-Medium, sans-serif;
}

#root {
  display: flex;
}

.loading-message {
  padding: 40px;
  text-align: center;
  margin: auto;
  color: var(--preview-text-muted);
}

/* A phone draws no scrollbar track and no outline around a focused text field. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* In a browser, expo-checkbox nests an invisible, focusable input in the app's own control. */
[role='checkbox'] input {
  display: none;
}

.preview-button {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--preview-border);
  border-radius: 12px;
  background: var(--preview-surface);
  font: 14px MPLUSRounded1c-Bold;
}

.preview-button.primary {
  border-color: transparent;
  background: var(--preview-primary);
  color: var(--preview-on-primary);
}

.preview-button:active {
  opacity: 0.7;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* The browser build of expo-checkbox draws its border on a square inner view. */
[role='checkbox'] input + div {
  background-position: center;
  background-size: 80%;
  border-radius: inherit;
  background-color: transparent;
}
