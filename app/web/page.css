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
