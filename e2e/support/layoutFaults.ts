/** Runs in the page. Measures whatever is on top, and words each fault that it finds. */
export function findLayoutFaults(): string[] {
  const SLACK = 1.5;
  const openSearch = document.querySelector('[aria-label=Nearby]')?.parentElement;
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ??
    openSearch ??
    document.querySelector('#root')!;
  const isShown = (element: Element) =>
    !element.closest('[aria-hidden=true], [inert], [role=status], [data-testid=map-surface]') &&
    element.checkVisibility();
  const faults: string[] = [];

  /** What is left of a box once its ancestors have cut it, and whether scrolling would bring back the rest. */
  function cut(box: DOMRect, element: Element) {
    let { top, bottom } = box;
    let isLost = box.left < -SLACK || box.right > innerWidth + SLACK;
    let canScroll = false;
    for (let at: Element | null = element; at; at = at.parentElement) {
      const { overflowY, position } = getComputedStyle(at);
      if (overflowY === 'visible' && position !== 'fixed') continue;
      const edge = at.getBoundingClientRect();
      canScroll ||= overflowY === 'auto' && edge.height >= 48;
      isLost ||= box.left < edge.left - SLACK || box.right > edge.right + SLACK;
      isLost ||= !canScroll && (top < edge.top - SLACK || bottom > edge.bottom + SLACK);
      [top, bottom] = [Math.max(top, edge.top), Math.min(bottom, edge.bottom)];
    }
    return { left: box.left, right: box.right, top, bottom, isLost };
  }

  function reportOverlaps(boxes: (ReturnType<typeof cut> & { name: string })[]) {
    boxes.forEach((a, index) => {
      for (const b of boxes.slice(index + 1)) {
        const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        if (across > SLACK && down > SLACK) faults.push(`"${a.name}" overlaps "${b.name}"`);
      }
    });
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const name = walker.currentNode.textContent!.trim();
    const element = walker.currentNode.parentElement!;
    if (!name || !isShown(element)) continue;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    // A line's box is taller than its glyphs.
    const lines = [...range.getClientRects()].map(({ x, y, width, height }) => ({
      ...cut(new DOMRect(x, y + height * 0.15, width, height * 0.7), element),
      name,
    }));
    const isFigure = /^[\d.,:]+$/.test(name);
    const { textOverflow } = getComputedStyle(element.closest('div, h1')!);
    const mayBeShortened = textOverflow === 'ellipsis' && !isFigure;
    if (isFigure && lines.length > 1) faults.push(`"${name}" is wrapped`);
    if (!mayBeShortened && lines.some((line) => line.isLost)) faults.push(`"${name}" is clipped`);
    texts.push(...lines.filter((line) => !line.isLost));
  }
  reportOverlaps(texts);

  const CONTROLS = 'button, input, [role=button], [role=tab], [role=radio], [role=switch]';
  const controls = [...root.querySelectorAll(CONTROLS)].filter(isShown).flatMap((control) => {
    const name = control.ariaLabel ?? control.textContent!;
    const box = control.getBoundingClientRect();
    const isBackdrop = box.height > innerHeight * 0.8;
    if (Math.min(box.width, box.height) < 47.5) faults.push(`"${name}" is too small to tap`);
    return isBackdrop ? [] : { ...cut(box, control.parentElement!), name };
  });
  for (const { name, isLost } of controls) if (isLost) faults.push(`"${name}" is out of reach`);
  reportOverlaps(controls);
  return faults;
}
