import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { BackHandler, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import LinearGradient from 'react-native-linear-gradient';
import { uses24HourClock } from 'react-native-localize';
import { audio } from './audio';
import { crypto } from './crypto';
import { DateTimeField } from './DateTimeField';
import { lifecycle } from './lifecycle';
import { openStorage } from './storage';
import { systemBars } from './systemBars';

export function createPhoneServices() {
  return {
    platform: Platform.OS,
    openStorage,
    audio,
    crypto,
    lifecycle,
    systemBars,
    backHandler: BackHandler,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    hideSplash: () => BootSplash.hide({ fade: true }),
    openSecuritySettings: () => Linking.sendIntent('android.settings.SECURITY_SETTINGS'),
    uses24HourClock,
    LinearGradient,
    DateTimeField,
  };
}
