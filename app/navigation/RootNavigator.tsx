import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/app/account/AboutScreen';
import { DeleteAccountScreen } from '@/app/account/DeleteAccountScreen';
import { HelpScreen } from '@/app/account/HelpScreen';
import { PrivacyScreen } from '@/app/account/PrivacyScreen';
import { SettingsScreen } from '@/app/account/SettingsScreen';
import { HistoryScreen } from '@/app/admin/HistoryScreen';
import { ImportScreen } from '@/app/admin/ImportScreen';
import { MemberTimesheetScreen } from '@/app/admin/MemberTimesheetScreen';
import { PlaceEditorScreen } from '@/app/admin/PlaceEditorScreen';
import { PlanScreen } from '@/app/admin/PlanScreen';
import { RoutePlannerScreen } from '@/app/admin/RoutePlannerScreen';
import { ShiftEditorScreen } from '@/app/admin/ShiftEditorScreen';
import { SupportScreen } from '@/app/admin/SupportScreen';
import { TimesheetsScreen } from '@/app/admin/TimesheetsScreen';
import { WorkerDetailScreen } from '@/app/admin/WorkerDetailScreen';
import { AccountLoadingScreen } from '@/app/auth/AccountLoadingScreen';
import { CodeScreen } from '@/app/auth/CodeScreen';
import { CompanyChoiceScreen } from '@/app/auth/CompanyChoiceScreen';
import { CompanySetupScreen } from '@/app/auth/CompanySetupScreen';
import { JoinScreen } from '@/app/auth/JoinScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { LocationDisclosureScreen } from '@/app/worker/LocationDisclosureScreen';
import { StopDetailScreen } from '@/app/worker/StopDetailScreen';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store/rootReducer';
import type { Role } from '@/types/api.gen';
import type { RootStackParams } from '@/types/navigation';

import { AdminTabs } from './AdminTabs';
import { WorkerTabs } from './WorkerTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

// From iOS 26 a drag to the right anywhere goes back by default, which competes with maps, sliders and chip rows.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function selectAccess({ session }: RootState): 'signedOut' | 'accountMissing' | 'noCompany' | Role {
  if (session.status !== 'signedIn') return 'signedOut';
  if (!session.account) return 'accountMissing';
  return session.account.membership?.role ?? 'noCompany';
}

/** Defines only the screens that the user may open. The first one is their home. */
export function RootNavigator(): ReactElement {
  const access = useAppSelector(selectAccess);
  const isSessionExpired = useAppSelector((state) => state.session.notice?.type === 'sessionExpired');
  if (access === 'accountMissing') return <AccountLoadingScreen />;

  return (
    <Stack.Navigator initialRouteName={isSessionExpired ? 'SignIn' : undefined} screenOptions={SCREEN_OPTIONS}>
      {access === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {access === 'noCompany' && (
        <>
          <Stack.Screen name="CompanyChoice" component={CompanyChoiceScreen} />
          <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
        </>
      )}
      {access === 'admin' && (
        <>
          <Stack.Screen name="AdminTabs" component={AdminTabs} />
          <Stack.Screen name="WorkerDetail" component={WorkerDetailScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
          <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Timesheets" component={TimesheetsScreen} />
          <Stack.Screen name="MemberTimesheet" component={MemberTimesheetScreen} />
          <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="Support" component={SupportScreen} />
        </>
      )}
      {access === 'worker' && (
        <>
          <Stack.Screen name="WorkerTabs" component={WorkerTabs} />
          <Stack.Screen name="LocationDisclosure" component={LocationDisclosureScreen} />
          <Stack.Screen name="StopDetail" component={StopDetailScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
        </>
      )}
      {access !== 'signedOut' && (
        <>
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
