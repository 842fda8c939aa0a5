import { Ellipse } from 'react-native-svg';
import { getFaceEyes } from '../../components/art/Face';
import { RoundedShape, Transform } from '../../components/art/primitives';
import { PLAY_COLORS } from '../../constants/playColors';
import { Sprite } from '../engine/Sprite';
import { EyesSprite } from './EyesSprite';

/** The eyes and the open mouth that `stepReactiveFace` moves over a `FaceWithoutEyes`. */
export function ReactiveFace({ index, scale }) {
  const mouthArt = (
    <Transform scale={scale}>
      <RoundedShape
        d="M-8 0Q0 2 8 0Q8 12 0 12Q-8 12 -8 0Z"
        color={PLAY_COLORS.face}
        cornerRadius={2}
      />
      <Ellipse cy={9.2} rx={4.8} ry={3.2} fill={PLAY_COLORS.tongue} />
    </Transform>
  );
  return (
    <>
      <EyesSprite name="eyes" index={index} {...getFaceEyes(scale)} />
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
