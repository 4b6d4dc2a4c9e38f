import { Dimensions } from 'react-native';

let fontScale = 1;

// A browser has no such setting, so react-native-web always measures 1. This listener runs before the app's.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

const scaledRules = () =>
  [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule)
    .flatMap(({ selectorText, style }) =>
      ['font-size', 'line-height']
        .filter(name => style.getPropertyValue(name).endsWith('px'))
        .map(
          name =>
            `${selectorText} { ${name}: calc(${style.getPropertyValue(name)} * ${fontScale}) }`,
        ),
    );

/** Sizes the text as a phone's setting would, though past the caps that some labels set. */
export function setTextSize(scale: number) {
  fontScale = scale;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(scaledRules().join('\n'));
  document.adoptedStyleSheets = scale === 1 ? [] : [sheet];
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
