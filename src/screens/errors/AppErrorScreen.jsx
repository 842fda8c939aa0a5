import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WhaleBadge } from '../../components/art/WhaleBadge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { EMPTY_ART_SIZE } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';

/** Replaces the app when storage doesn't open or a parent screen throws. */
export function AppErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { hideSplash } = useServices();

  useEffect(() => {
    hideSplash();
  }, [hideSplash]);

  return (
    <ThemeProvider>
      <Page footer={<Button label={t('appError.retry')} onPress={resetErrorBoundary} />}>
        <View className="grow justify-center">
          <EmptyState
            art={<WhaleBadge isAsleep size={EMPTY_ART_SIZE} />}
            title={t('appError.title')}
            message={t('appError.message')}
          />
        </View>
      </Page>
    </ThemeProvider>
  );
}
