import { SmilingEyes } from '../../components/art/faceParts';
import { EyesSprite } from './EyesSprite';

/** The view of one pair of eyes of `createExpressiveEyePools`. */
export function ExpressiveEyes(eyesProps) {
  return (
    <>
      <EyesSprite name="openEyes" {...eyesProps} />
      <EyesSprite name="smilingEyes" Eyes={SmilingEyes} {...eyesProps} />
    </>
  );
}
