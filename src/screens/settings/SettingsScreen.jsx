import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFeather } from '@fortawesome/free-solid-svg-icons/faFeather';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faVolumeLow } from '@fortawesome/free-solid-svg-icons/faVolumeLow';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TabPage } from '../../components/TabPage';
import { TabTitle } from '../../components/TabTitle';
import { formatPercent } from '../../localization/formatValue';
import { selectSettings } from '../../store/recordsSlice';
import { AppInfo } from './components/AppInfo';
import { ChildCard } from './components/ChildCard';
import { LinkRow, RowSection, SwitchRow } from './components/rows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { defaultVolumeCeiling, defaultTimerMin } = useSelector(selectSettings);

  return (
    <TabPage>
      <TabTitle title={t('tabs.Settings')} />
      <ChildCard />
      <RowSection title={t('settings.comfort')}>
        <SwitchRow icon={faFeather} settingName="reduceMotion" />
        <SwitchRow icon={faCircleHalfStroke} settingName="highContrast" />
        <SwitchRow icon={faMusic} settingName="soundOn" />
      </RowSection>
      <RowSection title={t('settings.play')}>
        <LinkRow
          icon={faVolumeLow}
          label={t('settings.defaultVolume')}
          value={formatPercent(defaultVolumeCeiling)}
          routeName="DefaultVolume"
        />
        <LinkRow
          icon={faClock}
          label={t('settings.defaultTimer')}
          value={t('duration.minutesShort', { minutes: defaultTimerMin })}
          routeName="DefaultTimer"
        />
      </RowSection>
      <RowSection title={t('settings.lockAndData')}>
        <LinkRow icon={faLock} label={t('settings.changePin')} routeName="ChangePin" />
        <LinkRow icon={faThumbtack} label={t('pinningHelp.title')} routeName="PinningHelp" />
        <LinkRow
          isDestructive
          icon={faTrashCan}
          label={t('settings.eraseData')}
          routeName="EraseData"
        />
      </RowSection>
      <AppInfo />
    </TabPage>
  );
}
