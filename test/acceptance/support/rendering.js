/** Call before the page loads. React reports its tree to this hook, as it does to React DevTools. */
export function installReactHook(page) {
  return page.addInitScript(() => {
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(rendererId, root) {
        window.reactRoot = root;
      },
    };
  });
}

/** Runs in the page. Each render of a row gives its text element a new props object. */
function listRowTextProps(rowPrefix) {
  const rowPattern = new RegExp(`^${rowPrefix} \\d+$`);
  const textProps = [];
  function visitFibers(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const children = fiber.memoizedProps?.children;
      if (typeof children === "string" && rowPattern.test(children))
        textProps.push(fiber.memoizedProps);
      else visitFibers(fiber.child);
    }
  }
  visitFibers(window.reactRoot.current);
  if (textProps.length === 0) throw new Error(`No mounted row matches rowPrefix=${rowPrefix}`);
  return textProps;
}

/**
 * Of the mounted rows that read "<rowPrefix> <number>", the number that React rendered again during
 * `action`. Needs installReactHook.
 */
export async function countRenderedRows(page, rowPrefix, action) {
  const initialProps = await page.evaluateHandle(listRowTextProps, rowPrefix);
  await action();
  const finalProps = await page.evaluateHandle(listRowTextProps, rowPrefix);
  return page.evaluate(
    ([initial, final]) =>
      final.filter((props) =>
        initial.some((other) => other.children === props.children && other !== props),
      ).length,
    [initialProps, finalProps],
  );
}

/** The number of spinners that were in the document, however briefly, during `action`. */
export async function countSpinners(page, action) {
  const recorder = await page.evaluateHandle(() => {
    const spinners = new Set();
    const observer = new MutationObserver(() =>
      document.querySelectorAll("[role=progressbar]").forEach((spinner) => spinners.add(spinner)),
    );
    observer.observe(document.body, { childList: true, subtree: true });
    return { spinners, observer };
  });
  await action();
  return recorder.evaluate(({ spinners, observer }) => {
    observer.disconnect();
    return spinners.size;
  });
}

/** Returns an array that gains the `size` parameter of each photo that the page requests. */
export function recordPhotoSizes(page) {
  const sizes = [];
  page.on("request", (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.startsWith("/photos/")) sizes.push(searchParams.get("size"));
  });
  return sizes;
}
