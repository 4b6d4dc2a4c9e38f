:root {
  color-scheme: light dark;
  --page: light-dark(#fbf4ee, #17120f);
  --glow: light-dark(#ffdfc9, #3a1d0c);
  --card: light-dark(#fff, #231d19);
  --ink: light-dark(#2b2420, #f4eee9);
  --muted: light-dark(#6f645c, #b5a99f);
  --edge: light-dark(#e6dcd3, #443931);
  --tint: light-dark(#fff0e5, #3a2413);
  --action: light-dark(#b54800, #ff9f5b);
  --height: clamp(568px, 100dvh - 60px, 844px);
}

body {
  margin: 0;
  background: radial-gradient(at 35% 45%, var(--glow), var(--page) 70%) fixed;
  color: var(--ink);
  font:
    13px/1.35 'Inter Variable',
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-height: 100dvh;
  padding: 20px;
}

iframe {
  width: 390px;
  height: var(--height);
  border: 10px solid #0d0b0a;
  border-radius: 52px;
  background: var(--card);
  box-shadow:
    0 0 0 1.5px #5c534d,
    0 24px 48px -16px #40180066;
}

aside {
  display: grid;
  gap: 10px;
  grid-template-columns: minmax(0, 1fr);
  width: 350px;
  max-height: calc(var(--height) + 20px);
  overflow-y: auto;
  scrollbar-width: thin;
}

h1 {
  display: flex;
  gap: 10px;
  align-items: center;
  margin: 0 0 6px;
  font-size: 22px;
  letter-spacing: -0.02em;

  svg {
    width: 24px;
    padding: 5px;
    border-radius: 10px;
    background: linear-gradient(135deg, #e65c00, #dd2476);
    fill: none;
    stroke: #fff;
    stroke-linecap: round;
  }
}

h2 {
  margin: 0;
  font-size: 14px;
}

p,
small {
  margin: 0;
  color: var(--muted);
  font-size: 12px;
}

section {
  padding: 8px 14px 12px;
  border: 1px solid var(--edge);
  border-radius: 14px;
  background: var(--card);
}

.line {
  display: flex;
  gap: 4px;
  align-items: center;
  padding: 3px 0;
}

.label {
  flex: 1;
  min-width: 0;

  small {
    display: block;
    overflow-wrap: anywhere;
  }
}

.cell {
  display: grid;
  gap: 3px;
  justify-items: center;
  width: 48px;
  text-transform: capitalize;
}

a,
button {
  color: var(--action);
}

button {
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  font: inherit;
  font-size: 12px;
  font-weight: 600;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }

  &.plain {
    padding: 0;
    background: none;
    text-align: start;
  }
}

input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--action);
  cursor: pointer;
}

[role='switch'] {
  width: 32px;
  border-radius: 9px;
  appearance: none;
  background: radial-gradient(circle, #fff 6px, #0000 7px) left / 18px no-repeat
    var(--edge);
  transition: background 0.15s;

  &:checked {
    background-color: var(--action);
    background-position: right;
  }
}

@media (width < 1260px) {
  iframe {
    width: 360px;
  }
}

@media (width < 840px) {
  main {
    padding: 0 0 20px;
  }

  iframe {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  aside {
    max-width: calc(100% - 24px);
    max-height: none;
  }

  .right {
    display: none;
  }
}
