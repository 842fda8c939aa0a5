import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Page } from '../../components/Page';
import { StepHeader } from '../../components/StepHeader';
import { eraseAllRecords } from '../../store/persistence';
import { PinVerification } from '../shared/PinVerification';
import { ErasedDataList } from './components/ErasedDataList';

const STEP_COUNT = 2;

export function EraseDataScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isVerified, setIsVerified] = useState(false);
  const [hasEraseFailed, setHasEraseFailed] = useState(false);
  const closePage = () => navigation.goBack();

  return (
    <Page
      header={<StepHeader step={isVerified ? 2 : 1} stepCount={STEP_COUNT} onBack={closePage} />}
    >
      <PinVerification
        title={t('pin.enterTitle')}
        hint={t('eraseData.pinHint')}
        onVerified={() => setIsVerified(true)}
      />
      {isVerified && (
        <ConfirmSheet
          title={t('eraseData.title')}
          message={t('eraseData.message')}
          confirmLabel={t('eraseData.confirm')}
          hasSaveFailed={hasEraseFailed}
          onConfirm={() => setHasEraseFailed(!dispatch(eraseAllRecords()))}
          onCancel={closePage}
        >
          <ErasedDataList />
        </ConfirmSheet>
      )}
    </Page>
  );
}
