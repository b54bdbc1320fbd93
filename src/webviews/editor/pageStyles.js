import boldFontUrl from 'assets/fonts/JetBrainsMono-Bold.ttf';
import italicFontUrl from 'assets/fonts/JetBrainsMono-Italic.ttf';
import regularFontUrl from 'assets/fonts/JetBrainsMono-Regular.ttf';

export const CODE_FONT = "'JetBrains Mono', monospace";

const PAGE_STYLES = `
@font-face { font-family: 'JetBrains Mono'; src: url(${regularFontUrl}); }
@font-face { font-family: 'JetBrains Mono'; src: url(${italicFontUrl}); font-style: italic; }
@font-face { font-family: 'JetBrains Mono'; src: url(${boldFontUrl}); font-weight: bold; }
html, body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}`;

export function installPageStyles() {
  const styleElement = document.createElement('style');
  styleElement.textContent = PAGE_STYLES;
  document.head.append(styleElement);
}
