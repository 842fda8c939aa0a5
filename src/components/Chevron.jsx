import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Icon } from './Icon';

/** Marks a row that opens a page or a sheet. */
export function Chevron() {
  return <Icon icon={faChevronRight} size={12} color="textMuted" />;
}
