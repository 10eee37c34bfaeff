:root {
  --phone-screen-height: clamp(568px, 100vh - 116px, 780px);
  --case-metal: linear-gradient(145deg, #8b95a5, #262d3a 35% 65%, #697384);
  --case-shadow: 0 18px 40px -12px #0f172a8c;
}

iframe {
  display: block;
  border: 0;
}

.watch-stage {
  display: grid;
  place-items: center;
  width: 440px;
  height: calc(var(--phone-screen-height) - 34px);

  /* The strap. */
  &::before {
    content: '';
    grid-area: 1 / 1;
    width: 176px;
    height: 100%;
    mask: linear-gradient(transparent, #000 12% 88%, transparent);
    background: linear-gradient(90deg, #1b2f6b, #2b4aa3 12% 88%, #1b2f6b);
  }
}

.watch-case {
  position: relative;
  grid-area: 1 / 1;
  padding: 8px;
  border: 6px solid transparent;
  border-radius: 50%;
  background:
    linear-gradient(#000, #000) padding-box,
    var(--case-metal) border-box;
  box-shadow: var(--case-shadow);

  /* Enlarged, so that a mouse can hit the keys. */
  transform: scale(1.5);

  iframe {
    border-radius: 50%;
  }

  &.rectangular {
    border-radius: 32px;

    iframe {
      border-radius: 14px;
    }
  }
}

.crown {
  position: absolute;
  top: calc(50% - 19px);
  left: calc(100% + 5px);
  width: 14px;
  height: 38px;
  padding: 0;
  border: 0;
  border-radius: 2px 6px 6px 2px;
  background: repeating-linear-gradient(#8b95a5 0 2px, #414a59 2px 4px);
  cursor: ns-resize;

  &:hover {
    filter: brightness(1.25);
  }

  &:active {
    translate: -2px;
  }
}

.phone-case {
  padding: 7px;
  border: 4px solid transparent;
  border-radius: 42px;
  background:
    linear-gradient(#000, #000) padding-box,
    var(--case-metal) border-box;
  box-shadow: var(--case-shadow);

  iframe {
    width: 360px;
    height: var(--phone-screen-height);
    border-radius: 31px;
  }
}
