import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Page } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { RowGroup } from '../../components/RowGroup';
import { FIXED_CONTROL_MAX_TEXT_SCALE } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { Introduction } from './components/Introduction';
import { StepRow } from './components/StepRow';

function SecuritySettingsButton() {
  const { t } = useTranslation();
  const { openSecuritySettings } = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function handlePress() {
    setHasOpenFailed(false);
    openSecuritySettings().catch(() => setHasOpenFailed(true));
  }

  return (
    <>
      {hasOpenFailed && (
        <ErrorText
          message={t('pinningHelp.openFailed')}
          className="text-center"
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_TEXT_SCALE}
        />
      )}
      <Button label={t('pinningHelp.openSettings')} onPress={handlePress} />
    </>
  );
}

export function PinningHelpScreen({ navigation }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { introduction, steps, tip } = t(`pinningHelp.${platform}`, { returnObjects: true });

  return (
    <Page
      header={<PageHeader title={t('pinningHelp.title')} onBack={navigation.goBack} />}
      footer={platform === 'android' && <SecuritySettingsButton />}
    >
      <Introduction title={t('pinningHelp.heading')} message={introduction} />
      <RowGroup>
        {steps.map(({ title, detail }, index) => (
          <StepRow key={title} stepNumber={index + 1} title={title} detail={detail} />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted" className="px-1">
        <AppText variant="caption" weight="bold">{`${t('pinningHelp.tipLead')} `}</AppText>
        {tip}
      </AppText>
    </Page>
  );
}
