import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RecoveryEmailScreen } from '../screens/recovery/RecoveryEmailScreen';
import { RestoreAlbumScreen } from '../screens/recovery/RestoreAlbumScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PlanScreen } from '../screens/settings/PlanScreen';
import { StoredDataScreen } from '../screens/settings/StoredDataScreen';
import { SLIDE_UP_OPTIONS, Stack } from './Stack';

export const accountScreens = (
  <>
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="Currency" component={CurrencyScreen} />
    <Stack.Screen name="RecoveryEmail" component={RecoveryEmailScreen} />
    <Stack.Screen name="RestoreAlbum" component={RestoreAlbumScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="StoredData" component={StoredDataScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
