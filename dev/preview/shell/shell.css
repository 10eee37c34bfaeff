@import '../fonts.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#dfe7f3, #0a0f1c);
  --panel: light-dark(#fff, #161e2e);
  --border: light-dark(#d5dce8, #2a3548);
  --text: light-dark(#111827, #f9fafb);
  --secondary-text: light-dark(#4b5563, #aab4c5);
  --accent: light-dark(#2563eb, #93c5fd);
  --on-accent: light-dark(#fff, #111827);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.45 Roboto,
    sans-serif;
}

#preview {
  display: flex;
  min-height: 100vh;

  @media (width < 800px) {
    flex-direction: column-reverse;
  }
}

aside {
  flex: 0 0 272px;
  padding: 28px 24px;
  border-right: 1px solid var(--border);
  background: var(--panel);

  h1 {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0;
    font-size: 26px;

    &::before {
      content: '';
      width: 40px;
      height: 40px;
      border-radius: 10px;
      background: url('../../../ios/AppIcon.svg') center / cover;
    }
  }

  h2 {
    margin: 26px 0 6px;
    color: var(--accent);
    font-size: 14px;
  }

  p {
    margin: 10px 0 0;
    color: var(--secondary-text);
  }

  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    margin: 0;

    & > * {
      margin: 0;
      padding: 7px 0;
      border-bottom: 1px solid var(--border);
    }
  }

  dd {
    color: var(--secondary-text);
    text-align: right;
  }

  code {
    color: var(--text);
    font-size: 13px;
    user-select: all;
  }
}

main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: center;
  align-items: flex-end;
  justify-content: space-evenly;
  gap: 24px;
  padding: 16px;
}

section {
  display: grid;
  justify-items: center;
  gap: 12px;
}

.toolbar,
.segments {
  display: flex;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--panel);

  & > * {
    display: flex;
    align-items: center;
    gap: 8px;
    height: 36px;
    padding: 0 14px;
    border: 0;
    border-radius: 18px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 500;
    cursor: pointer;

    &:hover {
      background: var(--background);
    }

    &[aria-pressed='true'] {
      background: var(--accent);
      color: var(--on-accent);
    }
  }
}

[role='switch'] {
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #fff 7px, transparent 8px) left / 20px
    no-repeat #6b7280;
  cursor: inherit;
  transition: background 0.2s;

  &:checked {
    background-color: #d97706;
    background-position: right;
  }
}
