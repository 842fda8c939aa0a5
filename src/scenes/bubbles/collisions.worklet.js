'worklet';

/** Acceleration per unit of overlap, in 1/s². */
const STIFFNESS = 9;
const MAX_OVERLAP = 24;
const WOBBLE_INTERVAL_S = 1.6;

function startContactWobble(state, bubble) {
  if (state.timeS - bubble.wobbleStartS > WOBBLE_INTERVAL_S) {
    bubble.wobbleStartS = state.timeS;
  }
}

function repelFromEdges(state, bubble, deltaS) {
  const leftOverlap = bubble.radius - bubble.x;
  const rightOverlap = bubble.x + bubble.radius - state.width;
  if (leftOverlap <= 0 && rightOverlap <= 0) {
    return;
  }
  const inwardOverlap = leftOverlap > 0 ? leftOverlap : -rightOverlap;
  const direction = Math.sign(inwardOverlap);
  bubble.velocityX +=
    direction * Math.min(Math.abs(inwardOverlap), MAX_OVERLAP) * STIFFNESS * deltaS;
  bubble.driftX = direction * Math.abs(bubble.driftX);
  startContactWobble(state, bubble);
}

function repelPair(state, first, second, deltaS) {
  const contactDistance = first.radius + second.radius;
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (distance >= contactDistance || distance === 0) {
    return;
  }
  const overlap = Math.min(contactDistance - distance, MAX_OVERLAP);
  const impulse = (overlap * STIFFNESS * deltaS) / (distance * contactDistance);
  // Each bubble yields in proportion to the other's radius.
  first.velocityX -= deltaX * impulse * second.radius;
  first.velocityY -= deltaY * impulse * second.radius;
  second.velocityX += deltaX * impulse * first.radius;
  second.velocityY += deltaY * impulse * first.radius;
  startContactWobble(state, first.radius < second.radius ? first : second);
}

/** Pushes overlapping bubbles apart, and away from the side edges. */
export function resolveCollisions(state, deltaS) {
  const { smallBubbles, largeBubbles } = state.sprites;
  const bubbles = smallBubbles.concat(largeBubbles).filter(bubble => bubble.isActive);
  for (let firstIndex = 0; firstIndex < bubbles.length; firstIndex++) {
    const first = bubbles[firstIndex];
    const { y, radius } = first;
    repelFromEdges(state, first, deltaS);
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const second = bubbles[secondIndex];
      const deltaY = second.y - y;
      const contactDistance = second.radius + radius;
      if (deltaY < contactDistance && deltaY > -contactDistance) {
        repelPair(state, first, second, deltaS);
      }
    }
  }
}
