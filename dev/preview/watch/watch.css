/* Outside the preview's watch case, this shows the screen's outline. */
html:not(.framed) {
  background: #d9dee7;
}

html,
#screen {
  background: #000;
}

/* The corners of a round screen neither draw nor receive touches. */
#screen.round {
  clip-path: circle(50%);
}

.watch-face,
.system-keyboard {
  align-items: center;
  justify-content: center;
  background: #000;
  color: #fff;

  button {
    display: grid;
    place-content: center;
    place-items: center;
    padding: 0;
    border: 0;
    border-radius: 50%;
    color: inherit;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
  }
}

.watch-face {
  background: radial-gradient(circle at 50% 115%, #1e3a8a, #000 65%);

  .date {
    color: #93c5fd;
    font-size: 13px;
    font-weight: 500;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  time {
    margin-bottom: 6px;
    font-size: 28vmin;
    line-height: 1.1;
  }

  .complication {
    width: 56px;
    height: 56px;
    background: #0b1226;
    box-shadow: inset 0 0 0 2px #3b5aa8;
    font:
      700 22px/1.1 Roboto,
      sans-serif;

    &:has(img) {
      font-size: 14px;
    }

    img {
      width: 24px;
      border-radius: 6px;
    }
  }
}

.system-keyboard {
  gap: 12px;

  small {
    color: #9ca3af;
  }

  input {
    box-sizing: border-box;
    width: 84%;
    height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 24px;
    background: #2c2c2e;
    color: inherit;
    font: inherit;
    font-size: 15px;
  }

  & > div {
    display: flex;
    gap: 12px;
  }

  button {
    width: 48px;
    height: 48px;
    background: #48484a;
  }

  [type='submit'] {
    background: #d3e3fd;
  }
}

#app[inert] {
  opacity: 0;
}
