import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { MAX_SYSTEM_TEXT_SCALE } from '../../../constants/layout';

export function SettingHint({ message }) {
  return (
    <Notice
      color="primary"
      art={<Icon icon={faCircleInfo} size={20} color="primary" />}
      message={message}
      maxTextScale={MAX_SYSTEM_TEXT_SCALE}
    />
  );
}
