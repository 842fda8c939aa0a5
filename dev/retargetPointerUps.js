/**
 * A phone ends a touch only in the views where it began. If its view was removed, a browser
 * ends it in whatever lies below, which corrupts the pointer count of that view's gesture.
 */
export function retargetPointerUps() {
  const pathsByPointerId = new Map();

  function recordPath(event) {
    pathsByPointerId.set(event.pointerId, event.composedPath());
  }

  function retargetEvent(event) {
    const path = pathsByPointerId.get(event.pointerId);
    pathsByPointerId.delete(event.pointerId);
    if (path && !path[0].isConnected) {
      event.stopPropagation();
      path.find(node => node.isConnected).dispatchEvent(new PointerEvent(event.type, event));
    }
  }

  window.addEventListener('pointerdown', recordPath, { capture: true });
  window.addEventListener('pointerup', retargetEvent, { capture: true });
}
