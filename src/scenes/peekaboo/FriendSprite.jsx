import { Sprite } from '../engine/Sprite';
import { ExpressiveEyes } from '../shared/ExpressiveEyes';
import {
  FRIEND_ANCHORS,
  FRIEND_EYES,
  FriendArm,
  FriendBody,
  FriendEar,
  FriendFace,
  FriendMouth,
  getFriendColors,
} from './friendArt';
import { FRIEND_SCALE } from './friends.worklet';

const ROUND_EAR_SIZE = { width: 88, height: 72 };
const LONG_EAR_SIZE = { width: 58, height: 196 };

function HeadSprite({ index, kind, colors }) {
  const earProps = { index, ...(kind === 'bunny' ? LONG_EAR_SIZE : ROUND_EAR_SIZE) };
  return (
    <Sprite name="heads" index={index} anchor={FRIEND_ANCHORS.head} width={142} height={122}>
      <Sprite
        name="leftEars"
        anchor={FRIEND_ANCHORS.leftEar}
        art={<FriendEar kind={kind} colors={colors} side={-1} />}
        {...earProps}
      />
      <Sprite
        name="rightEars"
        anchor={FRIEND_ANCHORS.rightEar}
        art={<FriendEar kind={kind} colors={colors} side={1} />}
        {...earProps}
      />
      <Sprite
        name="faces"
        index={index}
        width={142}
        height={122}
        art={<FriendFace kind={kind} colors={colors} />}
      />
      <ExpressiveEyes index={index} {...FRIEND_EYES} />
      <Sprite
        name="mouths"
        index={index}
        anchor={FRIEND_ANCHORS.mouth}
        width={34}
        height={40}
        art={<FriendMouth kind={kind} />}
      />
    </Sprite>
  );
}

export function FriendSprite({ index, kind, highContrast }) {
  const colors = getFriendColors(kind, highContrast);
  const armProps = { index, width: 42, height: 186, art: <FriendArm colors={colors} /> };
  return (
    <Sprite
      name="friends"
      index={index}
      width={120}
      height={126}
      maxScale={FRIEND_SCALE}
      art={<FriendBody colors={colors} />}
    >
      <HeadSprite index={index} kind={kind} colors={colors} />
      <Sprite name="leftArms" anchor={FRIEND_ANCHORS.leftArm} {...armProps} />
      <Sprite name="rightArms" anchor={FRIEND_ANCHORS.rightArm} {...armProps} />
    </Sprite>
  );
}
