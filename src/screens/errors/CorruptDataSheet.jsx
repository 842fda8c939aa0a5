import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Sheet } from '../../components/Sheet';
import { corruptNoticeDismissed, selectCorruptKeys } from '../../store/launchSlice';

export function CorruptDataSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const corruptKeys = useSelector(selectCorruptKeys);
  const dismissNotice = () => dispatch(corruptNoticeDismissed());

  if (corruptKeys.length === 0) {
    return null;
  }
  return (
    <Sheet
      title={t('corruptData.title')}
      badge={<IconBadge icon={faTriangleExclamation} color="feed" />}
      onClose={dismissNotice}
    >
      <AppText color="textMuted">{t('corruptData.message')}</AppText>
      <View className="gap-1 rounded-field bg-background p-4">
        {corruptKeys.map(key => (
          <AppText key={key} weight="bold">
            {t(`corruptData.records.${key}`)}
          </AppText>
        ))}
      </View>
      <Button label={t('corruptData.dismiss')} onPress={dismissNotice} />
    </Sheet>
  );
}
