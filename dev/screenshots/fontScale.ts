interface Hook {
  memoizedState: unknown;
  queue: { dispatch?: (state: object) => void } | null;
  next: Hook | null;
}

interface Fiber {
  return: Fiber | null;
  memoizedState: Hook | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  } | null;
}

/**
 * Runs in the page, and so must not refer to anything outside itself.
 *
 * react-native-web reports a font scale of 1 and drops the props that limit it. This sets the
 * scale in each mounted `useWindowDimensions`, and scales each text by the props in React's tree.
 */
export async function emulateFontScale(fontScale: number): Promise<void> {
  function listAncestorFibers(element: Element): Fiber[] {
    const fibers: Fiber[] = [];
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) fibers.push(fiber);
    return fibers;
  }

  for (const fiber of new Set([...document.querySelectorAll('*')].flatMap(listAncestorFibers))) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      const state = hook.memoizedState;
      if (typeof state !== 'object' || !state || !('fontScale' in state)) continue;
      // Components that mount later read the shared object.
      hook.queue?.dispatch?.({ ...Object.assign(state, { fontScale }) });
    }
  }
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].map((element) => {
    const propsList = listAncestorFibers(element)
      .slice(0, 5)
      .map((fiber) => fiber.memoizedProps);
    const props: NonNullable<Fiber['memoizedProps']> = Object.assign({}, ...propsList.reverse());
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.fontSize ??= fontSize;
    element.dataset.lineHeight ??= lineHeight;
    return { element, props };
  });
  for (const { element, props } of texts) {
    if (props.allowFontScaling === false) continue;
    let scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    do {
      element.style.fontSize = `calc(${element.dataset.fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${element.dataset.lineHeight} * ${scale})`;
      scale *= 0.95;
    } while (
      props.adjustsFontSizeToFit &&
      scale > 0.5 &&
      element.scrollWidth > element.clientWidth
    );
  }
}
