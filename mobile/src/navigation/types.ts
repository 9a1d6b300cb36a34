import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {
  BarcodeLookup,
  ExtractedBill,
  NutritionGoal,
  RecurringExpense,
} from '@/api/generated';
import type { Nutrient } from '@/lib/domain/nutrition';
import type { LocalFile } from '@/services/types';

export type TabParamList = {
  Pantry: undefined;
  Cart: undefined;
  Bills: undefined;
  Trips: undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Pantry
  ItemDetail: { itemId: string };
  ItemHistory: { itemId: string };
  StockCheck: undefined;

  // Adding and editing items
  AddItem: { name?: string; lookup?: BarcodeLookup } | undefined;
  EditItem: { itemId: string };
  ScanBarcode: undefined;

  // Bill scanning
  ScanBill: { tripId?: string; sharedFiles?: LocalFile[] } | undefined;
  BillText: { tripId?: string };
  /** Without `bill` the form is blank. The screen deletes `pages` when it closes. */
  ReviewBill: { tripId?: string; bill?: ExtractedBill; pages?: LocalFile[] };

  // Expenses
  DeletedExpenses: { tripId?: string } | undefined;
  ExpenseDetail: { expenseId: string };
  ExpenseForm: { expenseId?: string; tripId?: string; rejectedOperationId?: string } | undefined;
  ExpenseSearch: undefined;
  RecurringExpenseForm: { recurring?: RecurringExpense } | undefined;
  RecurringExpenses: undefined;

  // Balances and trips
  Insights: { month: string };
  SettleUp: { tripId?: string } | undefined;
  SplitwiseImport: { tripId?: string } | undefined;
  TripDetail: { tripId: string };
  TripForm: { tripId?: string } | undefined;

  // Nutrition
  Nutrition: undefined;
  NutritionGoal: { goal: NutritionGoal | null };
  RecipeDetail: { recipeId: string; nutrient?: Nutrient };
  RecipeList: { fromPantry: boolean };

  // Household and account
  Household: undefined;
  FinalStatement: { participantId: string };
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = NativeStackNavigationProp<StackParamList>;
