/* eslint-env browser */
// Runs in the page before React does, and counts renders through the hook that React offers its
// developer tools. The countdown ticks whatever else happens, so its own renders are left out.
const PERFORMED_WORK = 1;

const elementOf = fiber =>
  fiber &&
  (fiber.stateNode instanceof Element
    ? fiber.stateNode
    : elementOf(fiber.child));

function visit(fiber) {
  // eslint-disable-next-line no-bitwise
  const hasRendered = fiber.flags & PERFORMED_WORK;
  if (hasRendered && !elementOf(fiber)?.closest('[role=timer]')) {
    window.renderCount += 1;
  }
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      visit(child);
    }
  }
}

window.renderCount = 0;
window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_renderer, root) => visit(root.current),
};

// Opening hours and Home's greeting refresh once a minute, which could fall inside a drag by chance.
const { setInterval: repeat } = window;
window.setInterval = (work, every) =>
  every < 60_000 ? repeat(work, every) : 0;
