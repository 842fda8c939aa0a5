import { useTranslation } from 'react-i18next';
import { ErrorText } from './ErrorText';

export function SaveFailedText() {
  const { t } = useTranslation();
  return <ErrorText message={t('common.saveFailed')} className="text-center" />;
}
