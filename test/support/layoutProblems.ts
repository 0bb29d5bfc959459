/** Runs in the page, so it refers to nothing outside itself. Checks the top sheet or the screen. */
export function listLayoutProblems() {
  const TOLERANCE_PX = 1.5;
  /** A longer word, such as an e-mail address, may need more than a line. */
  const UNBREAKABLE_WORD =
    /(?<![\p{L}\d@./-])(?:\w{1,3}-\w{1,3}|[\p{L}]{2,15}|\$?[\d,.:]{2,12})(?![\p{L}\d@/-])/gu;
  /** A longer heading or label is a name that a user typed, which may end in an ellipsis. */
  const LABEL_LENGTH_LIMIT = 40;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch]';

  const layer = [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1);
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const describeElement = element =>
    (element.getAttribute('aria-label') ?? element.textContent).slice(0, 60);

  function isClippedHorizontally(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      // The edge of a card or a button counts, although it does not clip.
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const bounds = ancestor.getBoundingClientRect();
      if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) return true;
      if (getComputedStyle(ancestor).position === 'absolute') return false;
    }
    return false;
  }

  function isTruncatedLabel(element) {
    const isLabel =
      element.role === 'heading' ||
      element.closest(CONTROLS)?.querySelectorAll('[dir]:not([aria-hidden])').length === 1;
    const halfLineHeight = parseFloat(getComputedStyle(element).lineHeight) / 2;
    return (
      isLabel &&
      element.textContent.length <= LABEL_LENGTH_LIMIT &&
      (element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
        element.scrollHeight > element.clientHeight + halfLineHeight)
    );
  }

  function listBrokenWords(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(UNBREAKABLE_WORD)]
      .filter(({ 0: word, index }) => {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })
      .map(([word]) => word);
  }

  const problems = [...layer.querySelectorAll(CONTROLS)]
    .filter(control => isShown(control) && isClippedHorizontally(control))
    .map(control => `clipped control: ${describeElement(control)}`);

  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!isShown(element) || element.closest('svg, textarea')) continue;
    if (isClippedHorizontally(element)) problems.push(`overflow: ${describeElement(element)}`);
    if (isTruncatedLabel(element)) problems.push(`truncated label: ${describeElement(element)}`);
    problems.push(...listBrokenWords(node).map(word => `line break inside a word: ${word}`));
  }
  return [...new Set(problems)];
}
