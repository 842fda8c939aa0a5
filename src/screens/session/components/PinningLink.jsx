import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';

export function PinningLink({ onPress }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  return (
    <Touchable className="-my-1.5 min-h-12 justify-center px-4" onPress={onPress}>
      <AppText variant="caption" color="textMuted" className="text-center">
        {`${t('setup.pinningLead')} `}
        <AppText variant="caption" weight="bold" color="primary">
          {t('setup.pinningLink', { context: platform })}
        </AppText>
      </AppText>
    </Touchable>
  );
}
