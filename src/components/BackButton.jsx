import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton isRaised icon={faArrowLeft} label={t('common.back')} onPress={() => onPress()} />
  );
}
