import { Ellipse } from 'react-native-svg';
import { OpenEyes } from '../../components/art/expressions';
import { Cheeks } from '../../components/art/Face';
import { RoundedShape, Stroke, Transform } from '../../components/art/primitives';
import { PLAY_COLORS } from '../../constants/playColors';
import { Sprite } from '../engine/Sprite';

/** The still part of a face, which goes into the art under `ReactiveFace` or `BlinkingEyes`. */
export function CheeksAndSmile({ scale }) {
  return (
    <Transform scale={scale}>
      <Cheeks x={27} y={8} radius={7} />
      <Stroke d="M-8 8Q0 17 8 8" width={3.4} />
    </Transform>
  );
}

export function BlinkingEyes({ name, index, scale }) {
  const art = (
    <Transform scale={scale}>
      <OpenEyes x={16} radius={5} />
    </Transform>
  );
  return (
    <Sprite
      name={name}
      index={index}
      anchor={{ x: 0, y: -4 * scale }}
      width={46 * scale}
      height={14 * scale}
      art={art}
    />
  );
}

/** The eyes that `stepFace` moves, and the open mouth that it scales up over the smile. */
export function ReactiveFace({ index, scale }) {
  const mouthArt = (
    <Transform scale={scale}>
      <RoundedShape
        d="M-8 0Q0 2 8 0Q8 12 0 12Q-8 12 -8 0Z"
        color={PLAY_COLORS.face}
        cornerRadius={2}
      />
      <Ellipse cy={9.2} rx={4.8} ry={3.2} fill={PLAY_COLORS.cheek} />
    </Transform>
  );
  return (
    <>
      <BlinkingEyes name="eyes" index={index} scale={scale} />
      <Sprite
        name="mouths"
        index={index}
        anchor={{ x: 0, y: 8 * scale }}
        width={24 * scale}
        height={30 * scale}
        art={mouthArt}
      />
    </>
  );
}
