// The server declares each limit. These are read from its OpenAPI file.
import {
  BillLineRequestSchema,
  CreateExpenseRequestSchema,
  CreateHouseholdRequestSchema,
  CreateItemRequestSchema,
  CreateSettlementRequestSchema,
  CreateTripRequestSchema,
  ExtractBillRequestSchema,
  LogMealRequestSchema,
  NutritionGoalRequestSchema,
  RecipeDetailSchema,
  SyncBatchRequestSchema,
} from '@/api/generated/schemas.gen';

export const MAX_AMOUNT_PAISE = CreateExpenseRequestSchema.properties.amountPaise.maximum;
export const MAX_EXPENSE_TITLE_LENGTH = CreateExpenseRequestSchema.properties.title.maxLength;
export const MAX_BILL_LINE_COUNT = CreateExpenseRequestSchema.properties.lines.maxItems;
export const MAX_BILL_LINE_NAME_LENGTH = BillLineRequestSchema.properties.name.maxLength;
export const MAX_BILL_PAGE_COUNT = ExtractBillRequestSchema.properties.pages.maxItems;
export const MAX_BILL_TEXT_LENGTH = ExtractBillRequestSchema.properties.text.maxLength;
export const MAX_HOUSEHOLD_NAME_LENGTH = CreateHouseholdRequestSchema.properties.name.maxLength;
export const MAX_ITEM_NAME_LENGTH = CreateItemRequestSchema.properties.name.maxLength;
export const MAX_MEAL_SERVINGS = LogMealRequestSchema.properties.servings.maximum;
export const MAX_OPERATIONS_PER_REQUEST = SyncBatchRequestSchema.properties.operations.maxItems;
export const MAX_QUANTITY = CreateItemRequestSchema.properties.quantity.maximum;
export const MAX_STORE_LENGTH = CreateExpenseRequestSchema.properties.store.maxLength;
export const MAX_RECIPE_SERVINGS = RecipeDetailSchema.properties.servings.maximum;
export const MIN_AMOUNT_PAISE = CreateExpenseRequestSchema.properties.amountPaise.minimum;
export const MIN_SETTLEMENT_PAISE = CreateSettlementRequestSchema.properties.amountPaise.minimum;
export const NUTRITION_TARGET_LIMITS = NutritionGoalRequestSchema.properties;
export const TRIP_LIMITS = CreateTripRequestSchema.properties;
