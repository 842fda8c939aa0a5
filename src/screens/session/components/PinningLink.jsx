import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';

export function PinningLink({ onPress }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <Touchable className="-my-1.5 min-h-12 justify-center" onPress={onPress}>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('setup.pinningLead')}
      </AppText>
      <AppText variant="caption" weight="bold" color="primary" className="text-center">
        {t('setup.pinningLink', { context: platform })}
      </AppText>
    </Touchable>
  );
}
