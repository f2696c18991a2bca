import { DARK_COLORS, LIGHT_COLORS } from './palette';

export const FONT_FILE_BY_WEIGHT = { 600: 'Nunito-SemiBold.ttf', 800: 'Nunito-ExtraBold.ttf' };

function declareFont([weight, fileName]: [string, string]): string {
  return `@font-face {
    font-family: Nunito; font-weight: ${weight}; font-display: swap; src: url(/static/${fileName});
  }`;
}

function declareColors(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const STYLESHEET = `
${Object.entries(FONT_FILE_BY_WEIGHT).map(declareFont).join('\n')}
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; max-width: 42rem; min-height: 100dvh;
  margin: 0 auto; padding: 20px; overflow-wrap: anywhere;
  background: var(--background); color: var(--textPrimary);
  font: 600 1rem/1.5 Nunito, system-ui, sans-serif;
}
header { display: flex; align-items: center; gap: 12px; font-size: 1.0625rem; font-weight: 800; }
main { flex: 1; padding: 28px 0; }
h1 { font-size: 1.875rem; font-weight: 800; line-height: 1.15; }
h2 { font-size: 1.25rem; font-weight: 800; line-height: 1.3; }
h1 + p, h2 + *, p + p, li + li { margin-top: 8px; }
h1 + p, dd, .secondary { color: var(--textSecondary); }
a, dt, strong, li::marker { font-weight: 800; }
a, li::marker { color: var(--accent); }
a:active { opacity: 0.7; }
a:focus-visible { outline: 3px solid var(--accent); outline-offset: 3px; }
ol, ul { padding-left: 1.4em; }
dd + dt { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
section { margin-top: 16px; padding: 20px; border-radius: 24px; background: var(--surface); }
.highlight { background: var(--accentContainer); }
.notice { background: var(--noticeContainer); color: var(--onNotice); }
footer { color: var(--textSecondary); font-size: 0.8125rem; text-align: center; text-wrap: balance; }
nav { display: flex; flex-wrap: wrap; justify-content: center; font-size: 1rem; }
nav a { padding: 12px 10px; border-radius: 16px; text-decoration: none; }

.plate {
  display: grid; grid-template: 1fr 1fr / 3fr 2fr; gap: 6% 4.5%; flex: none;
  width: var(--width); height: calc(var(--width) * 0.74); padding: calc(var(--width) * 0.055);
  border-radius: calc(var(--width) * 0.19); background: var(--plateRim);
  box-shadow: 0 calc(var(--width) * 0.025) 0 var(--plateEdge);
}
.plate > * {
  width: 100%; min-width: 0; height: 100%; min-height: 0; padding: 4%; object-fit: contain;
  border-radius: calc(var(--width) * 0.11); background: var(--plateWell);
}
.plate > :first-child { grid-row: span 2; border-radius: calc(var(--width) * 0.135); }
header .plate { --width: 40px; gap: 3px; padding: 4px; background: var(--accent); box-shadow: none; }

.sign-in { max-width: 24rem; margin: 0 auto; text-align: center; text-wrap: balance; }
.sign-in .plate { --width: min(240px, 34vh); margin: 0 auto 32px; }
.button {
  display: block; margin-top: 20px; padding: 16px; border-radius: 16px; font-size: 1.0625rem;
  background: var(--accent); color: var(--onAccent); text-decoration: none;
}
.code {
  margin: 12px 0; padding: 12px 4px; border-radius: 16px; user-select: all;
  background: var(--accentContainer); color: var(--accent);
  font-size: 1.75rem; font-weight: 800; letter-spacing: 0.14em;
}
`;
