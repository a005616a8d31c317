import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { VersionFooter } from '@/components/discover/VersionFooter';
import { AnalysisSettings } from '@/components/settings/AnalysisSettings';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { PrivacyStatement } from '@/components/settings/PrivacyStatement';
import {
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionTitle,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';

export default function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const services = useServices();
  const runAction = useAction();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <AppearanceSettings />
        <SectionTitle title={t('settings.analysisTitle')} />
        <AnalysisSettings />
        <SectionTitle title={t('settings.privacyTitle')} />
        <PrivacyStatement />
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('settings.permissions')}
            onPress={() => runAction(() => services.openSystemSettings())}
          />
          <ListRow
            icon="document-text-outline"
            title={t('settings.licenses')}
            onPress={() => router.navigate('/licenses')}
          />
        </ListGroup>
        <VersionFooter />
      </ScreenScrollView>
    </Screen>
  );
}
