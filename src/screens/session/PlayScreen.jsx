import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useBackHandler } from '../../hooks/useBackHandler';
import { selectActiveSession } from '../../store/recordsSlice';
import { CornerHoldArea } from './components/CornerHoldArea';
import { PlayContent } from './components/PlayContent';
import { UnlockDialog } from './components/UnlockDialog';
import { useHeartbeat } from './hooks/useHeartbeat';
import { useHiddenSystemBars } from './hooks/useHiddenSystemBars';
import { useKeepAwake } from './hooks/useKeepAwake';

// Ignoring `lastHeartbeat` keeps a heartbeat from re-rendering the scene.
function hasSameState(session, otherSession) {
  return session?.state === otherSession?.state;
}

export function PlayScreen() {
  const session = useSelector(selectActiveSession, hasSameState);
  const [isPadOpen, setIsPadOpen] = useState(false);

  useBackHandler();
  useHiddenSystemBars();
  useHeartbeat();
  useKeepAwake(session.state === 'running');

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <CornerHoldArea isCovered={isPadOpen} onComplete={() => setIsPadOpen(true)}>
        <PlayContent session={session} />
      </CornerHoldArea>
      {isPadOpen && <UnlockDialog session={session} onClose={() => setIsPadOpen(false)} />}
    </View>
  );
}
