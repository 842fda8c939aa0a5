import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { FaceWithoutEyes } from '../../components/art/Face';
import { HIGH_CONTRAST_PLAY_COLORS } from '../../constants/playColors';
import { lerp } from '../engine/math.worklet';
import { Sprite } from '../engine/Sprite';
import { useCoordinates, useSharedPoses } from '../engine/spriteContexts';
import { ReactiveFace } from '../shared/ReactiveFace';
import { StillArt } from '../shared/StillArt';
import { getShapeColors, SHAPE_FACE_SCALE, SQUARE_CORNER_RADIUS, SQUARE_SIZE_RATIO } from './art';
import { CIRCLE_DIAMETER } from './butterflies.worklet';

const OUTLINE_WIDTH = 6;

/** A plain view that fills its sprite, and morphs from a square to a circle by its border radius. */
function MorphingBody({ index, highContrast }) {
  const { pointsPerUnit } = useCoordinates();
  const sharedPose = useSharedPoses('shapes')[index];
  const colors = getShapeColors(highContrast);
  // The pose changes in every frame, but its detail changes only during a morph.
  const sharedDetail = useDerivedValue(() => sharedPose.value?.detail ?? null);
  const morphStyle = useAnimatedStyle(() => {
    const detail = sharedDetail.value;
    if (detail === null) {
      return { opacity: 0 };
    }
    const { colorIndex, roundness } = detail;
    return {
      opacity: 1,
      backgroundColor: colors[colorIndex],
      borderRadius: lerp(SQUARE_CORNER_RADIUS, CIRCLE_DIAMETER / 2, roundness) * pointsPerUnit,
      transform: [{ scale: lerp(SQUARE_SIZE_RATIO, 1, roundness) }],
    };
  });
  const outlineStyle = highContrast && {
    borderWidth: OUTLINE_WIDTH * pointsPerUnit,
    borderColor: HIGH_CONTRAST_PLAY_COLORS.white,
  };
  return <Animated.View style={[StyleSheet.absoluteFill, outlineStyle, morphStyle]} />;
}

export function ShapeSprite({ index, maxScale, highContrast }) {
  return (
    <Sprite
      name="shapes"
      index={index}
      width={CIRCLE_DIAMETER}
      height={CIRCLE_DIAMETER}
      maxScale={maxScale}
    >
      <MorphingBody index={index} highContrast={highContrast} />
      <StillArt width={72 * SHAPE_FACE_SCALE} height={32 * SHAPE_FACE_SCALE}>
        <FaceWithoutEyes scale={SHAPE_FACE_SCALE} />
      </StillArt>
      <ReactiveFace index={index} scale={SHAPE_FACE_SCALE} />
    </Sprite>
  );
}
