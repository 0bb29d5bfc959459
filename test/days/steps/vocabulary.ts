import type { Page } from '@playwright/test';

/** A missing value, an unresolved placeholder, a translation key or a snake_case code. */
const TECHNICAL_PATTERN = /\b(undefined|null|NaN)\b|\{\{|^[a-z]+([._][a-z]+)+$/;

/** The words that belong to the other types of organization. */
const FOREIGN_WORDS = {
  'Residential community': 'departments?|facility',
  Business: 'units?|community|buildings?|facility|residents|tenants?|household|neighbors?',
  Facility: 'units?|community|buildings?|departments?|residents|neighbors?',
};

/** Runs in the page. */
function observeText(source) {
  const pattern = new RegExp(source, 'i');
  function checkNode(node) {
    const labels = ['aria-label', 'placeholder'].map(name => node.getAttribute?.(name));
    for (const text of [node.nodeValue, ...labels])
      if (text && pattern.test(text)) console.error(`Unexpected word in "${text}"`);
    node.childNodes.forEach(checkNode);
  }
  const root = document.getElementById('root');
  checkNode(root);
  new MutationObserver(mutations => {
    for (const { type, target, addedNodes } of mutations)
      (type === 'childList' ? addedNodes : [target]).forEach(checkNode);
  }).observe(root, { subtree: true, childList: true, characterData: true });
}

/** Until they reload, `pages` log an error for each technical word and each word foreign to `type`. */
export async function monitorVocabulary(type, ...pages: Page[]) {
  const source = `${TECHNICAL_PATTERN.source}|\\b(${FOREIGN_WORDS[type]})\\b`;
  for (const page of pages) await page.evaluate(observeText, source);
}
