html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

:root {
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* Two tones, so that the ring shows on the green header and on white alike. */
[tabindex='0']:focus-visible,
button:focus-visible,
a:focus-visible {
  outline: 2px solid #1e2437;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A veil over whatever colour the control has. */
@media (hover: hover) {
  [data-touchable]:not([aria-disabled]):hover {
    background-image: linear-gradient(#80808020 0 0);
  }
}

[data-touchable]:not([aria-disabled]):active {
  background-image: linear-gradient(#80808048 0 0);
}
