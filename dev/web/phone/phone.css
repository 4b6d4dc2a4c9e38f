@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --status-bar: 47px;
  --home-bar: 34px;
  --margin: 32px;
}

/* The smallest phones have a home button and no notch. */
@media (width < 360px) {
  :root {
    --status-bar: 20px;
    --home-bar: 0px;
    --margin: 10px;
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

body :is([dir], input, textarea, text) {
  font-family: 'Inter Variable', sans-serif;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures it. */
body > [style*='safe-area-inset'] {
  padding: var(--status-bar) 0 var(--home-bar) !important;
}

/* Black over light content and white over dark, as a phone would be asked to draw it. */
.system-bar {
  position: fixed;
  z-index: 100000;
  top: calc(var(--status-bar) * 0.55 - 7px);
  height: 14px;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.72) contrast(100) invert(1);
}

.bare .system-bar {
  display: none;
}

.clock {
  left: var(--margin);
  width: 34px;
  mask: url('./clock.svg');
}

.signal {
  right: calc(var(--margin) - 6px);
  width: 74px;
  mask: url('./signal.svg');
}

.home {
  inset: auto calc(50% - 67px) calc(var(--home-bar) - 26px);
  height: 5px;
  border-radius: 3px;
}
