import { darkColors, lightColors, type Colors } from '../../src/theme/colors';
import { gradients } from '../../src/theme/gradients';

const variablesOf = (colors: Colors) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

/** In the app's own colours, so that the page and the app that it opens look like one thing. */
export const pageStyle = `
:root { color-scheme: light dark; ${variablesOf(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${variablesOf(darkColors)} } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--ink); font: 16px/1.4 system-ui, sans-serif; text-align: center; }
header { padding: 56px 16px 88px; color: var(--white); font-size: 28px; font-weight: 800; letter-spacing: -0.6px;
  background: linear-gradient(to right, ${gradients.action.join(', ')}); }
svg { display: block; margin: 0 auto 8px; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
main { display: grid; gap: 16px; width: min(420px, 100% - 32px); margin: -56px auto 12px; padding: 24px;
  border-radius: 24px; background: var(--card); overflow-wrap: anywhere; }
h1 { font-size: 24px; line-height: 1.25; letter-spacing: -0.5px; text-wrap: balance; }
p, small { color: var(--muted); }
small { font-size: 14px; }
strong { padding: 12px 0 12px 0.25em; border: 1px solid var(--tintEdge); border-radius: 12px; background: var(--tint);
  color: var(--action); font-size: 32px; letter-spacing: 0.25em; -webkit-user-select: all; user-select: all; }
a { padding: 11px 0; color: var(--action); font-weight: 600; }
a:active { opacity: 0.7; }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; padding: 0 16px 24px; }
footer a { color: var(--muted); font: 14px/22px system-ui, sans-serif; }
.landing main a { padding: 15px; border-radius: 12px; background: var(--action); color: var(--onAction); text-decoration: none; }
.document header { padding-top: 28px; }
.document main { gap: 10px; width: min(680px, 100% - 32px); text-align: left; }
.document main a { margin: -5px 0; }
h2 { margin-top: 14px; font-size: 18px; }
`;
