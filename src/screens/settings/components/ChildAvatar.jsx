import { faBaby } from '@fortawesome/free-solid-svg-icons/faBaby';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

export function ChildAvatar({ name }) {
  return (
    <View
      aria-hidden
      className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primaryTint"
    >
      {name ? (
        <AppText variant="subtitle" color="primary" allowFontScaling={false}>
          {Array.from(name)[0].toUpperCase()}
        </AppText>
      ) : (
        <Icon icon={faBaby} size={24} color="primary" />
      )}
    </View>
  );
}
