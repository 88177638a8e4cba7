/* Makes the page behave like a phone's screen. */

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (height < 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

:not([style*='Ionicons']) {
  font-family: Inter, system-ui, sans-serif !important;
}

* {
  outline: none;
  scrollbar-width: none;
  text-rendering: geometricPrecision;
  -webkit-tap-highlight-color: transparent;
}

/* As on a phone, an SVG is painted over the positioned siblings before it. */
svg {
  position: relative;
}

@font-face {
  font-family: Ionicons;
  src: url('/fonts/Ionicons.ttf');
}

/*
 * react-native-safe-area-context measures an element padded with
 * env(safe-area-inset-*), which is zero in a desktop browser.
 */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and home indicator: white over dark content, black over light. */
body::before,
body::after {
  position: fixed;
  z-index: 10000;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  content: '';
  pointer-events: none;
}

body::before {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask: url('/statusBar.svg') center 62% / 100% no-repeat;
}

body::after {
  inset: auto 33% calc(var(--inset-bottom) / 4);
  height: 5px;
  border-radius: 3px;
}

.bundle-status {
  margin: auto;
  color: #5b6b82;
}
