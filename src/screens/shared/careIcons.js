import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import DiaperIcon from '../../../assets/icons/diaper.svg';
import FeedIcon from '../../../assets/icons/feed.svg';

export const CARE_ICONS = { feed: FeedIcon, diaper: DiaperIcon, nap: faMoon };
