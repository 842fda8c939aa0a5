import { Mirrored, Stroke } from '../../components/art/primitives';
import { Sprite } from '../engine/Sprite';
import { ExpressiveEyes } from '../shared/ExpressiveEyes';
import {
  CALL_LINES_ANCHOR,
  HEAD_ANCHOR,
  PENDANT_ANCHOR,
  SHOULDER_ANCHOR,
  TAIL_ANCHOR,
  TORSO_ANCHOR,
} from './layout.worklet';

function CallLines() {
  return (
    <>
      <Stroke d="M0 -38V-54" width={6} color="#FFFFFF" />
      <Mirrored>
        <Stroke d="M21 -34L28 -48" width={6} color="#FFFFFF" />
      </Mirrored>
    </>
  );
}

/** A sprite of the pool `rightName` at `anchor`, and one of `leftName` opposite it. */
function SpritePair({ leftName, rightName, anchor, ...spriteProps }) {
  return (
    <>
      <Sprite name={leftName} anchor={{ x: -anchor.x, y: anchor.y }} {...spriteProps} />
      <Sprite name={rightName} anchor={anchor} {...spriteProps} />
    </>
  );
}

/** The skeleton that all animals share. `parts` has a component and anchors for each body part. */
export function AnimalSprite({ index, parts, scale, highContrast }) {
  const getPartProps = (Art, width, height) => ({
    index,
    width,
    height,
    art: <Art highContrast={highContrast} />,
  });

  return (
    <Sprite name="animals" index={index} width={220} height={540} maxScale={scale}>
      <Sprite name="tails" anchor={TAIL_ANCHOR} {...getPartProps(parts.Tail, 104, 124)} />
      <Sprite name="torsos" anchor={TORSO_ANCHOR} {...getPartProps(parts.Torso, 132, 112)} />
      <SpritePair
        leftName="leftArms"
        rightName="rightArms"
        anchor={SHOULDER_ANCHOR}
        {...getPartProps(parts.Arm, 66, 86)}
      />
      <Sprite name="pendants" anchor={PENDANT_ANCHOR} {...getPartProps(parts.Pendant, 38, 54)} />
      <Sprite name="callLines" anchor={CALL_LINES_ANCHOR} {...getPartProps(CallLines, 66, 118)} />
      <Sprite name="heads" anchor={HEAD_ANCHOR} {...getPartProps(parts.Head, 160, 180)}>
        <Sprite name="faces" {...getPartProps(parts.Face, 126, 140)}>
          <ExpressiveEyes index={index} {...parts.eyes} />
          <Sprite name="mouths" anchor={parts.mouthAnchor} {...getPartProps(parts.Mouth, 60, 84)} />
          <Sprite name="snouts" {...getPartProps(parts.Snout, 176, 90)} />
        </Sprite>
        <SpritePair
          leftName="leftEars"
          rightName="rightEars"
          anchor={parts.earAnchor}
          {...getPartProps(parts.Ear, 92, 150)}
        />
      </Sprite>
    </Sprite>
  );
}
