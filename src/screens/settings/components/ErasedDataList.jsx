import { faBaby } from '@fortawesome/free-solid-svg-icons/faBaby';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { selectCareEvents, selectMilestones, selectSessions } from '../../../store/recordsSlice';

function ListItem({ icon, text }) {
  return (
    <View accessible tabIndex={0} className="flex-row items-center gap-3">
      <Icon icon={icon} size={17} color="textMuted" />
      <AppText weight="medium" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function ErasedDataList() {
  const { t } = useTranslation();
  const eventCount = useSelector(selectCareEvents).length;
  const milestoneCount = useSelector(selectMilestones).length;
  const sessionCount = useSelector(selectSessions).length;
  return (
    <View className="gap-2.5 rounded-field bg-background p-4">
      <ListItem icon={faBaby} text={t('eraseData.child')} />
      <ListItem icon={faClipboardList} text={t('eraseData.careEvents', { count: eventCount })} />
      <ListItem icon={faStar} text={t('eraseData.milestones', { count: milestoneCount })} />
      <ListItem icon={faChartSimple} text={t('eraseData.sessions', { count: sessionCount })} />
      <ListItem icon={faLock} text={t('eraseData.settings')} />
    </View>
  );
}
