import type { ReactElement } from 'react';
import { AccountSettings } from '@/components/account/AccountSettings';
import { AlarmSettings } from '@/components/alerts/AlarmSettings';
import { Screen } from '@/components/frame';
import { AppearanceSettings } from '@/components/frame/Appearance';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" narrow hideSettings>
      <AccountSettings />
      <AppearanceSettings />
      <AlarmSettings />
    </Screen>
  );
}
