import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { usePageLayout } from '../../../hooks/usePageLayout';
import { formatAge } from '../../../localization/formatValue';
import { selectChildProfile } from '../../../store/recordsSlice';

export function HomeHeader({ now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = usePageLayout();
  const profile = useSelector(selectChildProfile);
  const helpButtonProps = {
    icon: faThumbtack,
    label: t('pinningHelp.title'),
    onPress: () => navigation.navigate('PinningHelp'),
  };

  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1">
        <AppText role="heading" variant="title" numberOfLines={1}>
          {profile?.name ?? t('child.defaultName')}
        </AppText>
        {profile?.birthday && (
          <AppText color="textMuted" className="-mt-0.5">
            {formatAge(profile.birthday, now)}
          </AppText>
        )}
      </View>
      {isNarrow ? (
        <IconButton isRaised {...helpButtonProps} />
      ) : (
        <Button isCompact variant="raised" {...helpButtonProps} />
      )}
    </View>
  );
}
