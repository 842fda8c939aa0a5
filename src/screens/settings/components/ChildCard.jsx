import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useNow } from '../../../hooks/useNow';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatAge } from '../../../localization/formatValue';
import { selectChildProfile } from '../../../store/recordsSlice';
import { ChildAvatar } from './ChildAvatar';

export function ChildCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVeryNarrow } = usePageLayout();
  const { name, birthday } = useSelector(selectChildProfile) ?? {};
  const now = useNow();

  return (
    <Card className={`gap-3 px-4 py-3.5 ${isVeryNarrow ? 'flex-col' : 'flex-row items-center'}`}>
      <View className="shrink grow flex-row items-center gap-3">
        <ChildAvatar name={name} />
        <View accessible className="flex-1">
          <AppText variant="heading" numberOfLines={1}>
            {name ?? t('child.defaultName')}
          </AppText>
          {birthday && (
            <AppText variant="caption" color="textMuted">
              {formatAge(birthday, now)}
            </AppText>
          )}
        </View>
      </View>
      <Button
        isCompact
        variant="tinted"
        label={t('settings.editChild')}
        onPress={() => navigation.navigate('EditChild')}
      />
    </Card>
  );
}
