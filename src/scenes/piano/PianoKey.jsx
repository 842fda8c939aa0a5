import { View } from 'react-native';
import { getFrameStyle } from '../engine/frameStyle';
import { Sprite } from '../engine/Sprite';
import { useCoordinates } from '../engine/spriteContexts';
import { ExpressiveEyes } from '../shared/ExpressiveEyes';
import {
  EYES,
  FaceBase,
  getBaseColor,
  getCornerRadius,
  getRingColor,
  KeyCap,
  MOUTH_ANCHOR,
  SingingMouth,
  Smile,
} from './art';
import { CAP_ELEVATION, getKeyboardLayout, getKeyPosition } from './layout.worklet';

// A bordered view, because an Svg of this size would hold a large bitmap on Android.
function SoundRing({ index, color }) {
  return (
    <Sprite name="rings" index={index} width={240} height={240}>
      <View className="absolute inset-0 rounded-full border-[6px]" style={{ borderColor: color }} />
    </Sprite>
  );
}

function KeyFace({ keyIndex, scale, highContrast }) {
  const mouthProps = { index: keyIndex, anchor: MOUTH_ANCHOR, width: 38, height: 38 };
  return (
    <Sprite
      name="faces"
      index={keyIndex}
      width={112}
      height={84}
      maxScale={scale}
      art={<FaceBase keyIndex={keyIndex} highContrast={highContrast} />}
    >
      <ExpressiveEyes index={keyIndex} {...EYES} />
      <Sprite name="smiles" {...mouthProps} art={<Smile keyIndex={keyIndex} />} />
      <Sprite name="mouths" {...mouthProps} art={<SingingMouth />} />
    </Sprite>
  );
}

/** A still base, and a cap that sinks onto it with its face and its `ringCount` sound rings. */
export function PianoKey({ keyIndex, sceneSize, ringCount, highContrast }) {
  const coordinates = useCoordinates();
  const { capWidth, capHeight, faceScale } = getKeyboardLayout(sceneSize);
  const { x, y } = getKeyPosition(sceneSize, keyIndex);
  const capSize = { width: capWidth, height: capHeight };
  const borderRadius = getCornerRadius(capSize) * coordinates.pointsPerUnit;
  const baseStyle = {
    ...getFrameStyle(coordinates, { x, y: y + CAP_ELEVATION, ...capSize }),
    borderRadius,
    backgroundColor: getBaseColor(keyIndex, highContrast),
  };

  return (
    <>
      <View style={baseStyle} />
      <Sprite
        name="keys"
        index={keyIndex}
        {...capSize}
        art={<KeyCap keyIndex={keyIndex} highContrast={highContrast} {...capSize} />}
      >
        <View className="absolute inset-0 overflow-hidden" style={{ borderRadius }}>
          {Array.from({ length: ringCount }, (_, index) => (
            <SoundRing
              key={index}
              index={keyIndex * ringCount + index}
              color={getRingColor(keyIndex, highContrast)}
            />
          ))}
        </View>
        <KeyFace keyIndex={keyIndex} scale={faceScale} highContrast={highContrast} />
      </Sprite>
    </>
  );
}
