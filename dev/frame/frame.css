.frame-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: clip;
}

.phone {
  position: relative;
  flex: none;
  padding: 10px;
  border-radius: 58px;
  background: #05070c;
  box-shadow:
    0 0 0 2px #475569,
    0 24px 60px rgb(15 23 42 / 30%);
}

.phone iframe {
  width: 390px;
  height: 844px;
  border-radius: 48px;
  transition: scale 200ms;
}

.phone iframe[inert] {
  scale: 0.8;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  z-index: 1;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  top: 20px;
  width: 108px;
  height: 30px;
  background: #05070c;
}

.phone::after {
  bottom: 18px;
  width: 134px;
  height: 5px;
  background: #64748b;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body.framed > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.control-panel {
  display: grid;
  gap: 12px;
  width: 272px;
  max-height: 100%;
  padding: 12px 0;
  overflow-y: auto;
}

.control-panel h1 {
  font: 26px MPLUSRounded1c-Bold;
}

.control-panel h2 {
  font: 15px MPLUSRounded1c-Bold;
}

.control-panel p {
  color: var(--preview-text-muted);
  font-size: 13px;
}

.control-panel section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--preview-border);
  border-radius: 16px;
  background: var(--preview-surface);
}

.control-panel figure {
  display: flex;
  align-items: center;
  gap: 12px;
}

.control-panel img {
  width: 52px;
  border: 1px solid var(--preview-border);
  border-radius: 4px;
}
