import { Circle, Ellipse, Path } from 'react-native-svg';
import { Mirrored, Stroke, Transform } from '../../../components/art/primitives';

const TORSO_PATH = 'M-30 -54C-46 -30 -55 2 -52 22Q-48 46 -20 46H20Q48 46 52 22C55 2 46 -30 30 -54Z';

/** A seated body, 132 wide and 112 high. `children` are its markings, and `foot` its right foot. */
export function Torso({ color, bellyColor, collarColor, foot, children }) {
  return (
    <>
      <Path d={TORSO_PATH} fill={color} />
      <Ellipse cy={14} rx={28} ry={28} fill={bellyColor} />
      {children}
      <Stroke d="M-33 -41Q0 -19 33 -41" width={10} color={collarColor} />
      <Mirrored>
        <Transform x={41} y={32} rotationDeg={20}>
          {foot}
        </Transform>
      </Mirrored>
    </>
  );
}

export function Paw({ color, padColor }) {
  return (
    <>
      <Ellipse rx={17} ry={19} fill={color} />
      <Ellipse cy={6} rx={8} ry={6.5} fill={padColor} />
      <Circle cy={-9} r={3.4} fill={padColor} />
      <Mirrored>
        <Circle cx={8.5} cy={-4.5} r={3.2} fill={padColor} />
      </Mirrored>
    </>
  );
}

/** A right arm that hangs from its shoulder at the origin. */
export function Arm({ color, tipColor }) {
  return (
    <Transform rotationDeg={-26}>
      <Path d="M-9 0A9 9 0 0 1 9 0L11 29H-11Z" fill={color} />
      <Path d="M-11 28Q0 25 11 28C12 45 -12 45 -11 28Z" fill={tipColor} />
    </Transform>
  );
}
