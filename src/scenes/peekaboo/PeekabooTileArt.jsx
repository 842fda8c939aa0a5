import { Mirrored, Transform } from '../../components/art/primitives';
import { TileCanvas } from '../engine/TileCanvas';
import { FRIEND_ANCHORS, FriendArm, FriendBody, FriendHead, getFriendColors } from './friendArt';
import { CenterCloud, SideCloud, SKY_COLORS } from './skyArt';

const PEEKING_FRIENDS = [
  { kind: 'bunny', x: -139, y: 13, rotationDeg: 8, scale: 0.4 },
  { kind: 'panda', x: 141, y: 13, rotationDeg: -8, scale: 0.4 },
];

function WavingBear({ highContrast }) {
  const colors = getFriendColors('bear', highContrast);
  return (
    <>
      <FriendBody colors={colors} />
      <Transform {...FRIEND_ANCHORS.rightArm} rotationDeg={46}>
        <FriendArm colors={colors} />
      </Transform>
      <Transform {...FRIEND_ANCHORS.head}>
        <FriendHead kind="bear" colors={colors} />
      </Transform>
    </>
  );
}

export function PeekabooTileArt({ highContrast }) {
  return (
    <TileCanvas colors={SKY_COLORS} highContrast={highContrast}>
      <Transform x={-4} y={59} scale={0.62}>
        <WavingBear highContrast={highContrast} />
      </Transform>
      {PEEKING_FRIENDS.map(({ kind, ...transform }) => (
        <Transform key={kind} {...transform}>
          <FriendHead kind={kind} colors={getFriendColors(kind, highContrast)} />
        </Transform>
      ))}
      <Mirrored>
        <Transform x={76} y={68} scale={0.38}>
          <SideCloud highContrast={highContrast} />
        </Transform>
      </Mirrored>
      <Transform y={75} scale={0.5}>
        <CenterCloud highContrast={highContrast} />
      </Transform>
      <Mirrored>
        <Transform x={138} y={70} scale={0.52}>
          <CenterCloud highContrast={highContrast} />
        </Transform>
      </Mirrored>
    </TileCanvas>
  );
}
