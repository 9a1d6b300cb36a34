import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/lib/theme';
import { AddItemScreen } from '@/screens/AddItemScreen';
import { BillTextScreen } from '@/screens/BillTextScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { DeletedExpensesScreen } from '@/screens/DeletedExpensesScreen';
import { EditItemScreen } from '@/screens/EditItemScreen';
import { ExpenseDetailScreen } from '@/screens/ExpenseDetailScreen';
import { ExpenseFormScreen } from '@/screens/ExpenseFormScreen';
import { ExpenseSearchScreen } from '@/screens/ExpenseSearchScreen';
import { FinalStatementScreen } from '@/screens/FinalStatementScreen';
import { HouseholdScreen } from '@/screens/HouseholdScreen';
import { InsightsScreen } from '@/screens/InsightsScreen';
import { ItemDetailScreen } from '@/screens/ItemDetailScreen';
import { ItemHistoryScreen } from '@/screens/ItemHistoryScreen';
import { NutritionGoalScreen } from '@/screens/NutritionGoalScreen';
import { NutritionScreen } from '@/screens/NutritionScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { RecipeDetailScreen } from '@/screens/RecipeDetailScreen';
import { RecipeListScreen } from '@/screens/RecipeListScreen';
import { RecurringExpenseFormScreen } from '@/screens/RecurringExpenseFormScreen';
import { RecurringExpensesScreen } from '@/screens/RecurringExpensesScreen';
import { ReviewBillScreen } from '@/screens/ReviewBillScreen';
import { ScanBarcodeScreen } from '@/screens/ScanBarcodeScreen';
import { ScanBillScreen } from '@/screens/ScanBillScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SettleUpScreen } from '@/screens/SettleUpScreen';
import { SplitwiseImportScreen } from '@/screens/SplitwiseImportScreen';
import { StockCheckScreen } from '@/screens/StockCheckScreen';
import { TripDetailScreen } from '@/screens/TripDetailScreen';
import { TripFormScreen } from '@/screens/TripFormScreen';

import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';
import { useIncomingShares } from './useIncomingShares';

const Stack = createNativeStackNavigator<StackParamList>();

export function HouseholdNavigator() {
  const { colors, scheme } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
  useIncomingShares();

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        {/* Pantry */}
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemHistory" component={ItemHistoryScreen} />
        <Stack.Screen name="StockCheck" component={StockCheckScreen} />

        {/* Adding and editing items */}
        <Stack.Screen name="AddItem" component={AddItemScreen} />
        <Stack.Screen name="EditItem" component={EditItemScreen} />
        <Stack.Screen name="ScanBarcode" component={ScanBarcodeScreen} />

        {/* Bill scanning */}
        <Stack.Screen name="ScanBill" component={ScanBillScreen} />
        <Stack.Screen name="BillText" component={BillTextScreen} />
        <Stack.Screen name="ReviewBill" component={ReviewBillScreen} />

        {/* Expenses */}
        <Stack.Screen name="DeletedExpenses" component={DeletedExpensesScreen} />
        <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
        <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
        <Stack.Screen name="ExpenseSearch" component={ExpenseSearchScreen} />
        <Stack.Screen name="RecurringExpenseForm" component={RecurringExpenseFormScreen} />
        <Stack.Screen name="RecurringExpenses" component={RecurringExpensesScreen} />

        {/* Balances and trips */}
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="SettleUp" component={SettleUpScreen} />
        <Stack.Screen name="SplitwiseImport" component={SplitwiseImportScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="TripForm" component={TripFormScreen} />

        {/* Nutrition */}
        <Stack.Screen
          name="Nutrition"
          component={NutritionScreen}
          // On iOS 26 a back swipe can start anywhere, which would capture slider drags.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="NutritionGoal" component={NutritionGoalScreen} />
        <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
        <Stack.Screen name="RecipeList" component={RecipeListScreen} />

        {/* Household and account */}
        <Stack.Screen name="Household" component={HouseholdScreen} />
        <Stack.Screen name="FinalStatement" component={FinalStatementScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
