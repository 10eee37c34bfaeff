@import '../fonts.css';

html {
  overflow: hidden;
  overscroll-behavior: none;
  font-family: Roboto, sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

* {
  scrollbar-width: none;
  /* installDragScrolling.ts scrolls instead of the browser. */
  touch-action: none !important;
}

/*
 * The body stays empty in the layout. When a stack card fills the body, React
 * Navigation lets the card grow with its content, and lists never virtualize.
 */
body {
  margin: 0;
}

#screen,
.layer {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/*
 * A covered screen keeps its layout, as on a device. Under `display: none`,
 * FlashList measures every row as empty and mounts all of them.
 */
div[style*='display: none']:has(> [aria-hidden='true'][style*='visibility']) {
  display: flex !important;

  & > * {
    visibility: hidden !important;
  }
}

/* Yoga lets text shrink below its longest word. React Native Web sets `dir` on text. */
:where(#screen [dir]) {
  min-width: 0;
}

/* A native text input has a caret and no focus ring. */
input,
textarea {
  outline: none;
}
