:root {
  --inset-top: 36px;
  --inset-bottom: 24px;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.system-bars {
  justify-content: space-between;
  color: #111827;
  pointer-events: none;

  @media (prefers-color-scheme: dark) {
    color: #f9fafb;
  }
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px;
  font-size: 14px;
  font-weight: 500;

  &::before {
    content: attr(data-time);
  }
}

.battery {
  width: 18px;
  height: 8px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: linear-gradient(90deg, currentColor 75%, transparent 0)
    content-box;
}

.home-indicator {
  width: 108px;
  height: 4px;
  margin: 0 auto 9px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.6;
}

/* The page's default white would show at the rounded corners of the case. */
@media (prefers-color-scheme: dark) {
  html {
    background: #000;
  }
}
