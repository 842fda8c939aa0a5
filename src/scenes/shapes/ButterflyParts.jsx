import { FaceWithoutEyes, getFaceEyes } from '../../components/art/Face';
import { Sprite } from '../engine/Sprite';
import { EyesSprite } from '../shared/EyesSprite';
import { ButterflyBody, ButterflyHead, ForeWings, HEAD_FACE_SCALE, HindWings } from './art';

/** The nested sprites of the butterfly at `index`, from back to front. */
export function ButterflyParts({ index, highContrast }) {
  const artProps = { colorIndex: index, highContrast };
  const headArt = (
    <>
      <ButterflyHead {...artProps} />
      <FaceWithoutEyes scale={HEAD_FACE_SCALE} />
    </>
  );
  return (
    <>
      <Sprite
        name="hindWings"
        index={index}
        width={164}
        height={160}
        art={<HindWings {...artProps} />}
      />
      <Sprite
        name="foreWings"
        index={index}
        width={232}
        height={164}
        art={<ForeWings {...artProps} />}
      />
      <Sprite
        name="bodies"
        index={index}
        width={60}
        height={188}
        art={<ButterflyBody highContrast={highContrast} />}
      />
      <Sprite name="heads" index={index} width={64} height={64} maxScale={1.5} art={headArt}>
        <EyesSprite name="butterflyEyes" index={index} {...getFaceEyes(HEAD_FACE_SCALE)} />
      </Sprite>
    </>
  );
}
