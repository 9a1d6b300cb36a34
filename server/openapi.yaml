openapi: 3.0.3
info:
  title: Samaan API
  version: 1.0.0
paths:
  /auth/google:
    post:
      operationId: createSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/session:
    delete:
      operationId: deleteSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /balances:
    get:
      operationId: getBalances
      parameters:
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Omit for the household's ledger.
      tags:
      - balances
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerBalances'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /bills/extract:
    post:
      operationId: extractBill
      tags:
      - bills
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ExtractBillRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExtractedBill'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillErrorBody'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cart/lines:
    post:
      operationId: createCartLine
      tags:
      - cart
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCartLineRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CartLine'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog:
    get:
      operationId: getProductByBarcode
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          maxLength: 32
        required: true
      tags:
      - catalog
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogProduct'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/credits:
    get:
      operationId: listPhotoCredits
      parameters:
      - in: query
        name: imageKey
        schema:
          type: string
          minLength: 1
          maxLength: 80
      - in: query
        name: imageUrl
        schema:
          type: string
          minLength: 1
          maxLength: 200
      tags:
      - catalog
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PhotoCredit'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /catalog/search:
    get:
      operationId: searchProducts
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 50
          minimum: 1
          default: 20
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        required: true
      tags:
      - catalog
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CatalogProduct'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses:
    get:
      operationId: listExpenses
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 120
        description: Words to find in the title, the store or the names of the lines.
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Omit for the household's ledger.
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpensePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createExpense
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{id}:
    get:
      operationId: getExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: updateExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{id}/restore:
    post:
      operationId: restoreExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/deleted:
    get:
      operationId: listDeletedExpenses
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Omit for the household's ledger.
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpensePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/export:
    get:
      operationId: exportExpenses
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Omit for the household's expenses and those of every trip.
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests:
    get:
      operationId: listGuests
      tags:
      - guests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Guest'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /guests/{id}/merge:
    post:
      operationId: mergeGuest
      description: Move the guest's records, trips and balances to a member. This
        cannot be undone.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MergeGuestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households:
    post:
      operationId: createHousehold
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/current:
    get:
      operationId: getCurrentHousehold
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateHousehold
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateHouseholdRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/invite:
    post:
      operationId: regenerateInvite
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/join:
    post:
      operationId: joinHousehold
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/leave:
    post:
      operationId: leaveHousehold
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveHouseholdRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/members/{userId}:
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/owner:
    put:
      operationId: transferOwnership
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferOwnershipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /imports/splitwise:
    post:
      operationId: importSplitwiseFile
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SplitwiseImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /imports/splitwise/preview:
    post:
      operationId: previewSplitwiseImport
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SplitwiseFileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insights:
    get:
      operationId: getInsights
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
        description: Defaults to the household's current month.
      - in: query
        name: scope
        schema:
          enum:
          - household
          - my_share
          type: string
          default: household
          minLength: 1
      tags:
      - insights
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Insights'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateCurrentUser
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteCurrentUser
      parameters:
      - in: query
        name: successorId
        schema:
          type: string
          format: uuid
        description: The user who becomes the owner when the owner leaves.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/export:
    get:
      operationId: exportUserData
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /nutrition/goal:
    put:
      operationId: saveNutritionGoal
      tags:
      - nutrition
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NutritionGoalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NutritionGoal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /nutrition/meals:
    post:
      operationId: logMeal
      tags:
      - nutrition
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogMealRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /nutrition/meals/{mealId}:
    delete:
      operationId: deleteMeal
      parameters:
      - in: path
        name: mealId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - nutrition
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /nutrition/today:
    get:
      operationId: getNutritionDay
      tags:
      - nutrition
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NutritionDay'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /pantry/lookup:
    get:
      operationId: lookUpBarcode
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          maxLength: 32
        required: true
      tags:
      - pantry
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BarcodeLookup'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /prices/{itemId}:
    get:
      operationId: listItemPrices
      description: The item's 24 latest prices, newest first.
      parameters:
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ItemPrice'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes:
    get:
      operationId: searchRecipes
      parameters:
      - in: query
        name: aim
        schema:
          enum:
          - lose
          - maintain
          - gain
          type: string
          minLength: 1
      - in: query
        name: diet
        schema:
          enum:
          - vegetarian
          - egg
          - non_vegetarian
          type: string
          minLength: 1
      - in: query
        name: fromPantry
        schema:
          type: boolean
          default: false
      - in: query
        name: max
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: min
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: nutrient
        schema:
          enum:
          - calories
          - proteinG
          - carbsG
          - fatG
          - fibreG
          type: string
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 80
      tags:
      - recipes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RecipeSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recipes/{recipeId}:
    get:
      operationId: getRecipe
      parameters:
      - in: path
        name: recipeId
        schema:
          type: string
        required: true
      - in: query
        name: servings
        schema:
          type: integer
          maximum: 20
          minimum: 1
      tags:
      - recipes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recurring-expenses:
    get:
      operationId: listRecurringExpenses
      tags:
      - recurring-expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringOverview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createRecurringExpense
      tags:
      - recurring-expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRecurringExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringExpense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recurring-expenses/{id}:
    put:
      operationId: updateRecurringExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring-expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateRecurringExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringExpense'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteRecurringExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring-expenses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /settlements:
    get:
      operationId: listSettlements
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Omit for the household's ledger.
      tags:
      - settlements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SettlementPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createSettlement
      tags:
      - settlements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSettlementRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /settlements/{id}:
    delete:
      operationId: undoSettlement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - settlements
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /stock-events:
    get:
      operationId: listStockEvents
      parameters:
      - in: query
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      tags:
      - stock-events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ItemHistoryPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createStockEvent
      tags:
      - stock-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateStockEventRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sync:
    get:
      operationId: getChanges
      parameters:
      - in: query
        name: householdId
        schema:
          type: string
          format: uuid
      - in: query
        name: since
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncChanges'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: applyOperations
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncBatchResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /trips:
    post:
      operationId: createTrip
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTripRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /trips/{id}:
    put:
      operationId: updateTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateTripRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteTrip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /trips/summaries:
    get:
      operationId: listTripSummaries
      tags:
      - trips
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TripSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Aim:
      enum:
      - lose
      - maintain
      - gain
      type: string
    Balance:
      type: object
      properties:
        participantId:
          type: string
          format: uuid
        amountPaise:
          type: integer
          description: Positive when the participant is owed.
      required:
      - amountPaise
      - participantId
    BarcodeLookup:
      type: object
      description: '`itemId` and `product` are both null for an unknown barcode.'
      properties:
        barcode:
          type: string
          description: The normalised code.
        itemId:
          type: string
          format: uuid
          nullable: true
        product:
          allOf:
          - $ref: '#/components/schemas/CatalogProduct'
          nullable: true
        packSize:
          allOf:
          - $ref: '#/components/schemas/PackSize'
          nullable: true
      required:
      - barcode
      - itemId
      - packSize
      - product
    BillErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        reason:
          allOf:
          - $ref: '#/components/schemas/BillErrorBodyReasonEnum'
          description: The cause, when `code` is `unreadable_bill`.
      required:
      - code
      - message
    BillErrorBodyReasonEnum:
      enum:
      - no_bill_found
      - blank_page
      - unsupported_image
      - corrupt_image
      - locked_pdf
      - corrupt_pdf
      - too_many_pages
      - too_many_lines
      - too_much_text
      - timeout
      type: string
    BillLineRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        unit:
          $ref: '#/components/schemas/Unit'
        pricePaise:
          type: integer
          maximum: 100000000
          minimum: 0
        addToPantry:
          type: boolean
          default: false
        productId:
          type: string
          format: uuid
          nullable: true
        itemId:
          type: string
          format: uuid
          nullable: true
          description: Takes precedence over `productId`.
        printedText:
          type: string
          description: The line's name as extracted. The next bill matches it with
            this line's item.
          maxLength: 500
        isOldStockFinished:
          type: boolean
          default: false
        cartPurchaseId:
          type: string
          format: uuid
          nullable: true
          description: '"Already added": the `stockEventId` of the cart purchase to
            update.'
        packSize:
          allOf:
          - $ref: '#/components/schemas/ItemPackSizeRequest'
          nullable: true
      required:
      - name
      - pricePaise
      - quantity
      - unit
    CartLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        imageKey:
          type: string
        imageUrl:
          type: string
        quantity:
          type: number
          format: double
        unit:
          $ref: '#/components/schemas/Unit'
        isDeleted:
          type: boolean
        itemId:
          type: string
          format: uuid
          nullable: true
        source:
          $ref: '#/components/schemas/CartLineSource'
        status:
          $ref: '#/components/schemas/CartLineStatus'
        addedBy:
          type: string
          format: uuid
          description: A participant id.
        createdAt:
          type: string
          format: date-time
        boughtBy:
          type: string
          format: uuid
          nullable: true
          description: A participant id.
        boughtAt:
          type: string
          format: date-time
          nullable: true
      required:
      - addedBy
      - boughtAt
      - boughtBy
      - category
      - createdAt
      - id
      - imageKey
      - imageUrl
      - isDeleted
      - itemId
      - name
      - quantity
      - source
      - status
      - unit
    CartLineSource:
      enum:
      - manual
      - low
      - forecast
      type: string
    CartLineStatus:
      enum:
      - open
      - bought
      type: string
    CartPurchase:
      type: object
      properties:
        stockEventId:
          type: string
          format: uuid
        quantity:
          type: number
          format: double
        unit:
          $ref: '#/components/schemas/Unit'
        date:
          type: string
          format: date
      required:
      - date
      - quantity
      - stockEventId
      - unit
    CatalogProduct:
      type: object
      description: '`barcode` and `packSize` describe the scanned pack, or else the
        product''s first pack.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        brand:
          type: string
          nullable: true
          readOnly: true
        category:
          $ref: '#/components/schemas/Category'
        defaultUnit:
          $ref: '#/components/schemas/Unit'
        barcode:
          type: string
          nullable: true
          readOnly: true
        packSize:
          allOf:
          - $ref: '#/components/schemas/PackSize'
          nullable: true
          readOnly: true
        imageUrl:
          type: string
          readOnly: true
        imageCredit:
          allOf:
          - $ref: '#/components/schemas/PhotoCredit'
          nullable: true
          readOnly: true
        isCurated:
          type: boolean
      required:
      - barcode
      - brand
      - category
      - defaultUnit
      - id
      - imageCredit
      - imageUrl
      - isCurated
      - name
      - packSize
    Category:
      enum:
      - staples
      - dairy
      - produce
      - snacks
      - beverages
      - spices
      - household
      - personal_care
      - other
      type: string
    CategoryTotal:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        totalPaise:
          type: integer
        previousTotalPaise:
          type: integer
      required:
      - previousTotalPaise
      - totalPaise
      - type
    Course:
      enum:
      - breakfast
      - main
      - side
      - snack
      - sweet
      - drink
      type: string
    CreateCartLineOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/CreateCartLineOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/CreateCartLineRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    CreateCartLineOperationTypeEnum:
      enum:
      - create_cart_line
      type: string
    CreateCartLineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        itemId:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        unit:
          $ref: '#/components/schemas/Unit'
        source:
          $ref: '#/components/schemas/CartLineSource'
      required:
      - id
      - name
      - quantity
      - source
      - unit
    CreateExpenseOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/CreateExpenseOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/QueuedExpenseRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    CreateExpenseOperationTypeEnum:
      enum:
      - create_expense
      type: string
    CreateExpenseRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 100
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          maxItems: 50
          minItems: 1
        date:
          type: string
          format: date
        store:
          type: string
          nullable: true
          maxLength: 120
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BillLineRequest'
          maxItems: 300
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        isScanned:
          type: boolean
          default: false
        allowDuplicate:
          type: boolean
          default: false
      required:
      - amountPaise
      - date
      - id
      - payerId
      - shares
      - splitMode
      - title
      - type
    CreateHouseholdRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        isMoneyShared:
          type: boolean
          default: false
      required:
      - name
    CreateItemOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/CreateItemOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/CreateItemRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    CreateItemOperationTypeEnum:
      enum:
      - create_item
      type: string
    CreateItemRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
          nullable: true
        barcode:
          type: string
          nullable: true
          minLength: 1
          description: Added to the item's barcodes.
          maxLength: 32
        packSize:
          allOf:
          - $ref: '#/components/schemas/ItemPackSizeRequest'
          nullable: true
        bestBeforeDate:
          type: string
          format: date
          nullable: true
        usualDurationDays:
          type: integer
          maximum: 730
          minimum: 1
          nullable: true
        name:
          type: string
          minLength: 1
          maxLength: 200
        category:
          $ref: '#/components/schemas/Category'
        unit:
          $ref: '#/components/schemas/Unit'
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        lowThreshold:
          type: number
          format: double
          maximum: 99999
          minimum: 0
      required:
      - category
      - id
      - name
      - quantity
      - unit
    CreateRecurringExpenseRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 100
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          maxItems: 50
          minItems: 1
        frequency:
          $ref: '#/components/schemas/Frequency'
        startDate:
          type: string
          format: date
          description: The first occurrence; it fixes the day of the rest.
        isPaused:
          type: boolean
        id:
          type: string
          format: uuid
      required:
      - amountPaise
      - frequency
      - id
      - payerId
      - shares
      - splitMode
      - startDate
      - title
      - type
    CreateSettlementRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromId:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 1
        tripId:
          type: string
          format: uuid
          nullable: true
        allowDuplicate:
          type: boolean
          default: false
          description: Records a payment that got 409 `duplicate_settlement`.
      required:
      - amountPaise
      - fromId
      - id
      - toId
    CreateStockEventOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/CreateStockEventOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/CreateStockEventRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    CreateStockEventOperationTypeEnum:
      enum:
      - create_stock_event
      type: string
    CreateStockEventRequest:
      type: object
      description: Takes exactly one of `delta` and `countedQuantity`.
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        unit:
          allOf:
          - $ref: '#/components/schemas/Unit'
          description: Defaults to the item's unit, which can change while an operation
            is queued.
        kind:
          $ref: '#/components/schemas/StockEventKind'
        delta:
          type: number
          format: double
          maximum: 99999
          minimum: -99999
          description: Positive for a purchase, negative for a use.
        countedQuantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0
        at:
          type: string
          format: date-time
          description: Defaults to, and is capped at, the time of the write.
      required:
      - id
      - itemId
      - kind
    CreateTripRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        cover:
          $ref: '#/components/schemas/TripCover'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        participantIds:
          type: array
          items:
            type: string
            format: uuid
          description: The members and existing guests to have on the trip.
          maxItems: 50
        guestNames:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          description: New guests to add.
          maxItems: 50
        id:
          type: string
          format: uuid
      required:
      - endDate
      - id
      - name
      - participantIds
      - startDate
    DataExport:
      type: object
      properties:
        exportedAt:
          type: string
          format: date-time
        user:
          $ref: '#/components/schemas/User'
        devices:
          type: array
          items:
            type: object
            additionalProperties: {}
        households:
          type: array
          items:
            type: object
            additionalProperties: {}
        expenses:
          type: array
          items:
            type: object
            additionalProperties: {}
        expenseLines:
          type: array
          items:
            type: object
            additionalProperties: {}
        recurringExpenses:
          type: array
          items:
            type: object
            additionalProperties: {}
        settlements:
          type: array
          items:
            type: object
            additionalProperties: {}
        trips:
          type: array
          items:
            type: object
            additionalProperties: {}
        pantryItems:
          type: array
          items:
            type: object
            additionalProperties: {}
        stockEvents:
          type: array
          items:
            type: object
            additionalProperties: {}
        cartLines:
          type: array
          items:
            type: object
            additionalProperties: {}
        nutrition:
          $ref: '#/components/schemas/NutritionExport'
      required:
      - cartLines
      - devices
      - expenseLines
      - expenses
      - exportedAt
      - households
      - nutrition
      - pantryItems
      - recurringExpenses
      - settlements
      - stockEvents
      - trips
      - user
    DeleteCartLineOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/DeleteCartLineOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/RowIdRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    DeleteCartLineOperationTypeEnum:
      enum:
      - delete_cart_line
      type: string
    DeleteItemOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/DeleteItemOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/RowIdRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    DeleteItemOperationTypeEnum:
      enum:
      - delete_item
      type: string
    Diet:
      enum:
      - vegetarian
      - egg
      - non_vegetarian
      type: string
    DiscardExpenseOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/DiscardExpenseOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/RowIdRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    DiscardExpenseOperationTypeEnum:
      enum:
      - discard_expense
      type: string
    DismissSuggestionOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/DismissSuggestionOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/DismissSuggestionRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    DismissSuggestionOperationTypeEnum:
      enum:
      - dismiss_suggestion
      type: string
    DismissSuggestionRequest:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
      required:
      - itemId
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Expense:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
        amountPaise:
          type: integer
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        store:
          type: string
        date:
          type: string
          format: date
        isMoneyShared:
          type: boolean
          description: When true, nobody owes their share.
        createdById:
          type: string
          format: uuid
          description: A participant's id.
        deletedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        origin:
          $ref: '#/components/schemas/ExpenseOrigin'
        version:
          type: integer
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseLine'
        history:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseHistoryEntry'
          description: Changes after creation, newest first.
      required:
      - amountPaise
      - createdAt
      - createdById
      - date
      - deletedAt
      - history
      - id
      - isMoneyShared
      - lines
      - origin
      - payerId
      - shares
      - splitMode
      - store
      - title
      - tripId
      - type
      - version
    ExpenseAction:
      enum:
      - edited
      - deleted
      - restored
      type: string
    ExpenseField:
      enum:
      - title
      - type
      - store
      - amount
      - date
      - payer
      - split
      - lines
      type: string
    ExpenseHistoryEntry:
      type: object
      properties:
        action:
          $ref: '#/components/schemas/ExpenseAction'
        actorId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        changedFields:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseField'
        before:
          allOf:
          - $ref: '#/components/schemas/ExpenseSnapshot'
          nullable: true
        after:
          allOf:
          - $ref: '#/components/schemas/ExpenseSnapshot'
          nullable: true
      required:
      - action
      - actorId
      - after
      - at
      - before
      - changedFields
    ExpenseLine:
      type: object
      properties:
        name:
          type: string
        quantity:
          type: number
          format: double
        unit:
          $ref: '#/components/schemas/Unit'
        pricePaise:
          type: integer
        itemId:
          type: string
          format: uuid
          nullable: true
      required:
      - itemId
      - name
      - pricePaise
      - quantity
      - unit
    ExpenseOrigin:
      enum:
      - manual
      - scanned
      - recurring
      - imported
      type: string
    ExpensePage:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExpenseRow'
        count:
          type: integer
          description: Of every page.
        totalPaise:
          type: integer
          description: Of every page.
      required:
      - count
      - next
      - results
      - totalPaise
    ExpenseRow:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
        amountPaise:
          type: integer
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        store:
          type: string
        date:
          type: string
          format: date
        isMoneyShared:
          type: boolean
          description: When true, nobody owes their share.
        createdById:
          type: string
          format: uuid
          description: A participant's id.
        deletedAt:
          type: string
          format: date-time
          nullable: true
        mySharePaise:
          type: integer
      required:
      - amountPaise
      - createdById
      - date
      - deletedAt
      - id
      - isMoneyShared
      - mySharePaise
      - payerId
      - splitMode
      - store
      - title
      - tripId
      - type
    ExpenseSnapshot:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
        amountPaise:
          type: integer
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        store:
          type: string
        date:
          type: string
          format: date
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
      required:
      - amountPaise
      - date
      - payerId
      - shares
      - splitMode
      - store
      - title
      - type
    ExpenseType:
      enum:
      - groceries
      - utilities
      - rent
      - transport
      - food_out
      - other
      type: string
    ExtractBillRequest:
      type: object
      properties:
        pages:
          type: array
          items:
            type: string
            format: binary
          description: JPEG, PNG or WebP images in reading order. Photos may overlap.
          maxItems: 12
        pdfFile:
          type: string
          format: binary
          description: Its text layer is preferred to `pages`.
        isContinuous:
          type: boolean
          default: false
          description: '`pages` are contiguous strips of one image, from top to bottom.'
        text:
          type: string
          minLength: 1
          description: Pasted text, instead of files.
          maxLength: 20000
    ExtractedBill:
      type: object
      properties:
        store:
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
        type:
          $ref: '#/components/schemas/ExpenseType'
        totalPaise:
          type: integer
          minimum: 0
          description: The printed total, or the lines' sum when none was read.
        isReconciled:
          type: boolean
          description: The lines and the printed taxes, fees and discounts add up
            to a printed sum.
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ExtractedLine'
      required:
      - date
      - isReconciled
      - lines
      - store
      - totalPaise
      - type
    ExtractedLine:
      type: object
      properties:
        score:
          type: number
          format: double
        productId:
          type: string
          format: uuid
          nullable: true
        productName:
          type: string
          nullable: true
        category:
          $ref: '#/components/schemas/Category'
        imageKey:
          type: string
        imageUrl:
          type: string
        itemId:
          type: string
          format: uuid
          nullable: true
        itemName:
          type: string
          nullable: true
        cartPurchase:
          allOf:
          - $ref: '#/components/schemas/CartPurchase'
          nullable: true
        name:
          type: string
          description: As printed, without codes.
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
          description: 'What enters the pantry: 2 packs of 500 g are 1 kg.'
        unit:
          $ref: '#/components/schemas/Unit'
        pricePaise:
          type: integer
          minimum: 0
          description: The line's total.
        isLowConfidence:
          type: boolean
          description: The user should check the price.
      required:
      - cartPurchase
      - category
      - imageKey
      - imageUrl
      - isLowConfidence
      - itemId
      - itemName
      - name
      - pricePaise
      - productId
      - productName
      - quantity
      - score
      - unit
    FinishOldStockOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/FinishOldStockOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/FinishOldStockRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    FinishOldStockOperationTypeEnum:
      enum:
      - finish_old_stock
      type: string
    FinishOldStockRequest:
      type: object
      description: '`id` is that of a bought cart line.'
      properties:
        id:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
          description: The id of the new stock event, for undoing it.
      required:
      - eventId
      - id
    Frequency:
      enum:
      - weekly
      - monthly
      - quarterly
      - yearly
      type: string
    GoogleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - idToken
    Guest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        balancePaise:
          type: integer
          description: Over the household and every trip. Positive when the guest
            is owed.
      required:
      - balancePaise
      - id
      - name
    Household:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        ownerId:
          type: string
          format: uuid
        inviteCode:
          type: string
        inviteExpiresAt:
          type: string
          format: date-time
        timeZone:
          type: string
        isMoneyShared:
          type: boolean
      required:
      - id
      - inviteCode
      - inviteExpiresAt
      - isMoneyShared
      - name
      - ownerId
      - timeZone
    ImageCollection:
      enum:
      - products
      - recipes
      type: string
    ImportPreview:
      type: object
      properties:
        participants:
          type: array
          items:
            $ref: '#/components/schemas/PreviewParticipant'
        expenseCount:
          type: integer
        settlementCount:
          type: integer
        skippedRowCount:
          type: integer
          description: Rows that change no balance; the file does not say who paid
            them.
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
      required:
      - expenseCount
      - firstDate
      - lastDate
      - participants
      - settlementCount
      - skippedRowCount
    ImportResult:
      type: object
      properties:
        expenseCount:
          type: integer
          description: Added by this request.
        settlementCount:
          type: integer
          description: Added by this request.
        alreadyImportedCount:
          type: integer
      required:
      - alreadyImportedCount
      - expenseCount
      - settlementCount
    IngredientPurchase:
      type: object
      properties:
        name:
          type: string
        itemId:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - itemId
      - name
      - quantity
      - unit
    IngredientStatus:
      enum:
      - in_stock
      - insufficient
      - missing
      - untracked
      type: string
    IngredientSummary:
      type: object
      properties:
        name:
          type: string
        grams:
          type: number
          format: double
      required:
      - grams
      - name
    Insights:
      type: object
      properties:
        month:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
        totalPaise:
          type: integer
        previousTotalPaise:
          type: integer
        tripsTotalPaise:
          type: integer
          description: Not part of any other total.
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTotal'
          description: Types with spending in this month or the previous, largest
            first.
        trend:
          type: array
          items:
            $ref: '#/components/schemas/MonthTotal'
          description: Six months, ending with this one.
      required:
      - categories
      - month
      - previousTotalPaise
      - totalPaise
      - trend
      - tripsTotalPaise
    ItemHistoryPage:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockEvent'
      required:
      - next
      - results
    ItemPackSizeRequest:
      type: object
      description: The contents of one piece.
      properties:
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - quantity
      - unit
    ItemPrice:
      type: object
      properties:
        expenseId:
          type: string
          format: uuid
        store:
          type: string
        date:
          type: string
          format: date
        unit:
          allOf:
          - $ref: '#/components/schemas/Unit'
          description: kg, l or pc, after the item's unit.
        unitPricePaise:
          type: integer
      required:
      - date
      - expenseId
      - store
      - unit
      - unitPricePaise
    JoinHouseholdRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - inviteCode
    KitchenMeasure:
      enum:
      - cup
      - tbsp
      - tsp
      - pinch
      - medium
      - piece
      - slice
      - pack
      - bunch
      - sprig
      - clove
      - inch
      type: string
    LeaveHouseholdRequest:
      type: object
      properties:
        successorId:
          type: string
          format: uuid
          description: The user who becomes the owner when the owner leaves.
    LedgerBalances:
      type: object
      properties:
        balances:
          type: array
          items:
            $ref: '#/components/schemas/Balance'
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
      required:
      - balances
      - payments
    LogMealRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
          minLength: 1
          maxLength: 80
        servings:
          type: integer
          maximum: 10
          minimum: 1
          default: 1
        uses:
          type: array
          items:
            $ref: '#/components/schemas/StockUseRequest'
          maxItems: 30
      required:
      - id
      - recipeId
    Meal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recipeId:
          type: string
        title:
          type: string
        imageUrl:
          type: string
          readOnly: true
        servings:
          type: integer
        nutrients:
          $ref: '#/components/schemas/Nutrients'
        loggedAt:
          type: string
          format: date-time
      required:
      - id
      - imageUrl
      - loggedAt
      - nutrients
      - recipeId
      - servings
      - title
    MergeGuestRequest:
      type: object
      properties:
        participantId:
          type: string
          format: uuid
          description: The member who is the same person.
      required:
      - participantId
    MonthTotal:
      type: object
      properties:
        month:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
        totalPaise:
          type: integer
      required:
      - month
      - totalPaise
    NullEnum:
      enum:
      - null
    Nutrients:
      type: object
      properties:
        calories:
          type: integer
        proteinG:
          type: integer
        carbsG:
          type: integer
        fatG:
          type: integer
        fibreG:
          type: integer
      required:
      - calories
      - carbsG
      - fatG
      - fibreG
      - proteinG
    NutritionDay:
      type: object
      properties:
        date:
          type: string
          format: date
        goal:
          allOf:
          - $ref: '#/components/schemas/NutritionGoal'
          nullable: true
        consumed:
          $ref: '#/components/schemas/Nutrients'
        meals:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
      required:
      - consumed
      - date
      - goal
      - meals
    NutritionExport:
      type: object
      properties:
        goal:
          allOf:
          - $ref: '#/components/schemas/NutritionGoal'
          nullable: true
        meals:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
      required:
      - goal
      - meals
    NutritionGoal:
      type: object
      properties:
        aim:
          $ref: '#/components/schemas/Aim'
        calories:
          type: integer
          maximum: 6000
          minimum: 1000
        proteinG:
          type: integer
          maximum: 350
          minimum: 20
        carbsG:
          type: integer
          maximum: 900
          minimum: 20
        fatG:
          type: integer
          maximum: 300
          minimum: 15
      required:
      - aim
      - calories
      - carbsG
      - fatG
      - proteinG
    NutritionGoalRequest:
      type: object
      properties:
        aim:
          $ref: '#/components/schemas/Aim'
        calories:
          type: integer
          maximum: 6000
          minimum: 1000
        proteinG:
          type: integer
          maximum: 350
          minimum: 20
        carbsG:
          type: integer
          maximum: 900
          minimum: 20
        fatG:
          type: integer
          maximum: 300
          minimum: 15
      required:
      - aim
      - calories
      - carbsG
      - fatG
      - proteinG
    OperationRequest:
      oneOf:
      - $ref: '#/components/schemas/CreateItemOperationRequest'
      - $ref: '#/components/schemas/UpdateItemOperationRequest'
      - $ref: '#/components/schemas/DeleteItemOperationRequest'
      - $ref: '#/components/schemas/CreateStockEventOperationRequest'
      - $ref: '#/components/schemas/VoidStockEventOperationRequest'
      - $ref: '#/components/schemas/CreateCartLineOperationRequest'
      - $ref: '#/components/schemas/UpdateCartLineOperationRequest'
      - $ref: '#/components/schemas/DeleteCartLineOperationRequest'
      - $ref: '#/components/schemas/StockCartLineOperationRequest'
      - $ref: '#/components/schemas/FinishOldStockOperationRequest'
      - $ref: '#/components/schemas/DismissSuggestionOperationRequest'
      - $ref: '#/components/schemas/CreateExpenseOperationRequest'
      - $ref: '#/components/schemas/DiscardExpenseOperationRequest'
      discriminator:
        propertyName: type
        mapping:
          create_item: '#/components/schemas/CreateItemOperationRequest'
          update_item: '#/components/schemas/UpdateItemOperationRequest'
          delete_item: '#/components/schemas/DeleteItemOperationRequest'
          create_stock_event: '#/components/schemas/CreateStockEventOperationRequest'
          void_stock_event: '#/components/schemas/VoidStockEventOperationRequest'
          create_cart_line: '#/components/schemas/CreateCartLineOperationRequest'
          update_cart_line: '#/components/schemas/UpdateCartLineOperationRequest'
          delete_cart_line: '#/components/schemas/DeleteCartLineOperationRequest'
          stock_cart_line: '#/components/schemas/StockCartLineOperationRequest'
          finish_old_stock: '#/components/schemas/FinishOldStockOperationRequest'
          dismiss_suggestion: '#/components/schemas/DismissSuggestionOperationRequest'
          create_expense: '#/components/schemas/CreateExpenseOperationRequest'
          discard_expense: '#/components/schemas/DiscardExpenseOperationRequest'
    OperationResult:
      type: object
      properties:
        id:
          type: string
          description: Empty if the operation had no usable id.
        status:
          $ref: '#/components/schemas/OperationStatus'
        error:
          $ref: '#/components/schemas/ErrorBody'
      required:
      - id
      - status
    OperationStatus:
      enum:
      - applied
      - rejected
      type: string
    PackSize:
      type: object
      properties:
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        unit:
          $ref: '#/components/schemas/Unit'
      required:
      - quantity
      - unit
    PantryCoverage:
      type: object
      properties:
        inStockCount:
          type: integer
        totalCount:
          type: integer
      required:
      - inStockCount
      - totalCount
    PantryItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        category:
          $ref: '#/components/schemas/Category'
        imageKey:
          type: string
        imageUrl:
          type: string
        quantity:
          type: number
          format: double
        unit:
          $ref: '#/components/schemas/Unit'
        isDeleted:
          type: boolean
        productId:
          type: string
          format: uuid
          nullable: true
        brand:
          type: string
          nullable: true
        aliases:
          type: array
          items:
            type: string
        barcodes:
          type: array
          items:
            type: string
        lowThreshold:
          type: number
          format: double
        packSize:
          allOf:
          - $ref: '#/components/schemas/PackSize'
          nullable: true
        bestBeforeDate:
          type: string
          format: date
          nullable: true
        usualDurationDays:
          type: integer
          nullable: true
        dailyRate:
          type: number
          format: double
          nullable: true
          description: Null while "learning".
        runOutDate:
          type: string
          format: date
          nullable: true
          description: The day of the response plus floor(quantity / dailyRate).
        usualUseQuantity:
          type: number
          format: double
          nullable: true
        usualPurchaseQuantity:
          type: number
          format: double
          nullable: true
        purchaseIntervalDays:
          type: integer
          nullable: true
        lastPurchaseDate:
          type: string
          format: date
          nullable: true
        nextPurchaseDate:
          type: string
          format: date
          nullable: true
        lastPricePaise:
          type: integer
          nullable: true
          description: The price of `lastPriceQuantity` on the latest bill.
        lastPriceQuantity:
          type: number
          format: double
          nullable: true
        lastStockEventAt:
          type: string
          format: date-time
          nullable: true
        lastCountedAt:
          type: string
          format: date-time
          nullable: true
        stockCheckRequestedAt:
          type: string
          format: date-time
          nullable: true
          description: Set on this week's stock check items. A later `lastCountedAt`
            answers it.
        updatedAt:
          type: string
          format: date-time
      required:
      - aliases
      - barcodes
      - bestBeforeDate
      - brand
      - category
      - dailyRate
      - id
      - imageKey
      - imageUrl
      - isDeleted
      - lastCountedAt
      - lastPricePaise
      - lastPriceQuantity
      - lastPurchaseDate
      - lastStockEventAt
      - lowThreshold
      - name
      - nextPurchaseDate
      - packSize
      - productId
      - purchaseIntervalDays
      - quantity
      - runOutDate
      - stockCheckRequestedAt
      - unit
      - updatedAt
      - usualDurationDays
      - usualPurchaseQuantity
      - usualUseQuantity
    Participant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        status:
          $ref: '#/components/schemas/ParticipantStatus'
        upiId:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - status
      - upiId
      - userId
    ParticipantStatus:
      enum:
      - member
      - former
      - guest
      type: string
    PatchedUpdateHouseholdRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        isMoneyShared:
          type: boolean
    PatchedUpdateUserRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        upiId:
          oneOf:
          - type: string
            maxLength: 100
            pattern: ^[A-Za-z0-9._-]+@[A-Za-z][A-Za-z0-9.]*[A-Za-z0-9]$
          - type: string
            maxLength: 0
    Payment:
      type: object
      properties:
        fromId:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
        amountPaise:
          type: integer
      required:
      - amountPaise
      - fromId
      - toId
    PhotoCredit:
      type: object
      properties:
        collection:
          $ref: '#/components/schemas/ImageCollection'
        imageKey:
          type: string
        imageUrl:
          type: string
        subject:
          type: string
        author:
          type: string
        license:
          type: string
        sourceUrl:
          type: string
      required:
      - author
      - collection
      - imageKey
      - imageUrl
      - license
      - sourceUrl
      - subject
    PreviewParticipant:
      type: object
      properties:
        name:
          type: string
        balancePaise:
          type: integer
        suggestedParticipantId:
          type: string
          format: uuid
          nullable: true
      required:
      - balancePaise
      - name
      - suggestedParticipantId
    QueuedExpenseRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 100
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          maxItems: 50
          minItems: 1
        date:
          type: string
          format: date
        store:
          type: string
          nullable: true
          maxLength: 120
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BillLineRequest'
          maxItems: 300
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        isScanned:
          type: boolean
          default: false
        allowDuplicate:
          type: boolean
          default: false
        isCorrection:
          type: boolean
          default: false
          description: If the expense `id` exists, edit it instead of ignoring this.
      required:
      - amountPaise
      - date
      - id
      - payerId
      - shares
      - splitMode
      - title
      - type
    RecipeDeduction:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
        name:
          type: string
        unit:
          $ref: '#/components/schemas/Unit'
        availableQuantity:
          type: number
          format: double
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
          nullable: true
          description: Null when the units do not convert.
      required:
      - availableQuantity
      - itemId
      - name
      - quantity
      - unit
    RecipeDetail:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        imageUrl:
          type: string
        diet:
          $ref: '#/components/schemas/Diet'
        minutes:
          type: integer
        servings:
          type: integer
          maximum: 20
          minimum: 1
        perServing:
          $ref: '#/components/schemas/Nutrients'
        coverage:
          $ref: '#/components/schemas/PantryCoverage'
        region:
          type: string
        course:
          $ref: '#/components/schemas/Course'
        leadTimeHours:
          type: integer
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/RecipeIngredient'
        steps:
          type: array
          items:
            type: string
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/RecipeDeduction'
      required:
      - course
      - coverage
      - deductions
      - diet
      - id
      - imageUrl
      - ingredients
      - leadTimeHours
      - minutes
      - perServing
      - region
      - servings
      - steps
      - title
    RecipeIngredient:
      type: object
      properties:
        name:
          type: string
        grams:
          type: number
          format: double
        productId:
          type: string
          format: uuid
        imageUrl:
          type: string
        amount:
          type: number
          format: double
          description: In `measure`, or in grams when that is null.
        measure:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/KitchenMeasure'
          - $ref: '#/components/schemas/NullEnum'
        note:
          type: string
        isSeasoning:
          type: boolean
        nutrientSubstitute:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/IngredientStatus'
        purchase:
          allOf:
          - $ref: '#/components/schemas/IngredientPurchase'
          nullable: true
          description: Null when in stock.
      required:
      - amount
      - grams
      - imageUrl
      - isSeasoning
      - measure
      - name
      - note
      - nutrientSubstitute
      - productId
      - purchase
      - status
    RecipeSummary:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        imageUrl:
          type: string
        diet:
          $ref: '#/components/schemas/Diet'
        minutes:
          type: integer
        servings:
          type: integer
          maximum: 20
          minimum: 1
        perServing:
          $ref: '#/components/schemas/Nutrients'
        coverage:
          $ref: '#/components/schemas/PantryCoverage'
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/IngredientSummary'
      required:
      - coverage
      - diet
      - id
      - imageUrl
      - ingredients
      - minutes
      - perServing
      - servings
      - title
    RecurringExpense:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
        amountPaise:
          type: integer
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        id:
          type: string
          format: uuid
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
        frequency:
          $ref: '#/components/schemas/Frequency'
        startDate:
          type: string
          format: date
        nextDate:
          type: string
          format: date
          description: Has no meaning while paused.
        isPaused:
          type: boolean
        formerParticipantIds:
          type: array
          items:
            type: string
            format: uuid
          description: People it names who have left. It stays paused until an edit
            removes them.
        createdById:
          type: string
          format: uuid
      required:
      - amountPaise
      - createdById
      - formerParticipantIds
      - frequency
      - id
      - isPaused
      - nextDate
      - payerId
      - shares
      - splitMode
      - startDate
      - title
      - type
    RecurringOverview:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecurringExpense'
        monthlyTotalPaise:
          type: integer
          description: The average cost a month of those that are not paused.
        myMonthlySharePaise:
          type: integer
      required:
      - monthlyTotalPaise
      - myMonthlySharePaise
      - results
    RowIdRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Settlement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        fromId:
          type: string
          format: uuid
        toId:
          type: string
          format: uuid
        amountPaise:
          type: integer
        at:
          type: string
          format: date-time
        recordedById:
          type: string
          format: uuid
      required:
      - amountPaise
      - at
      - fromId
      - id
      - recordedById
      - toId
      - tripId
    SettlementPage:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Settlement'
      required:
      - next
      - results
    Share:
      type: object
      properties:
        participantId:
          type: string
          format: uuid
        amountPaise:
          type: integer
        basisPoints:
          type: integer
          nullable: true
      required:
      - amountPaise
      - basisPoints
      - participantId
    ShareInputRequest:
      type: object
      properties:
        participantId:
          type: string
          format: uuid
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
          description: Read when the split is exact.
        basisPoints:
          type: integer
          maximum: 10000
          minimum: 0
          nullable: true
          description: Hundredths of a percent; read when the split is percent.
      required:
      - participantId
    SplitMode:
      enum:
      - equal
      - exact
      - percent
      type: string
    SplitwiseFileRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    SplitwiseImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        participantIds:
          type: array
          items:
            type: string
            pattern: ^(guest|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$
          description: 'One part for each name of the preview, in order: a participant''s
            id or `guest`.'
        tripId:
          type: string
          format: uuid
      required:
      - file
      - participantIds
    StockCartLineOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/StockCartLineOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/StockCartLineRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    StockCartLineOperationTypeEnum:
      enum:
      - stock_cart_line
      type: string
    StockCartLineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
          description: An existing item, or the id of the item to create from the
            line.
      required:
      - id
      - itemId
    StockEvent:
      type: object
      description: Quantities are in the item's current unit.
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        participantId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/StockEventKind'
        source:
          $ref: '#/components/schemas/StockEventSource'
        delta:
          type: number
          format: double
        countedQuantity:
          type: number
          format: double
          nullable: true
        quantityAfter:
          type: number
          format: double
        at:
          type: string
          format: date-time
      required:
      - at
      - countedQuantity
      - delta
      - id
      - itemId
      - kind
      - participantId
      - quantityAfter
      - source
    StockEventKind:
      enum:
      - purchase
      - use
      - correction
      type: string
    StockEventSource:
      enum:
      - manual
      - cart
      - bill
      - recipe
      type: string
    StockUseRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        unit:
          allOf:
          - $ref: '#/components/schemas/Unit'
          description: Defaults to the item's unit, which can change while an operation
            is queued.
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
      required:
      - id
      - itemId
      - quantity
    Suggestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Equal to `itemId`.
        itemId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/SuggestionReason'
        daysLeft:
          type: integer
          nullable: true
        purchaseIntervalDays:
          type: integer
          nullable: true
        quantity:
          type: number
          format: double
          description: The usual quantity to buy.
        unit:
          $ref: '#/components/schemas/Unit'
        isDeleted:
          type: boolean
      required:
      - daysLeft
      - id
      - isDeleted
      - itemId
      - purchaseIntervalDays
      - quantity
      - reason
      - unit
    SuggestionReason:
      enum:
      - runs_out
      - low
      - purchase_due
      type: string
    SyncBatchRequest:
      type: object
      properties:
        since:
          type: integer
          minimum: 0
          default: 0
        householdId:
          type: string
          format: uuid
        sentAt:
          type: string
          format: date-time
        operations:
          type: array
          items:
            $ref: '#/components/schemas/OperationRequest'
          maxItems: 200
      required:
      - operations
      - sentAt
    SyncBatchResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
        changes:
          $ref: '#/components/schemas/SyncChanges'
      required:
      - changes
      - results
    SyncChanges:
      type: object
      properties:
        cursor:
          type: integer
        ledgerVersion:
          type: integer
        household:
          $ref: '#/components/schemas/Household'
        participants:
          type: array
          items:
            $ref: '#/components/schemas/Participant'
        pantryItems:
          type: array
          items:
            $ref: '#/components/schemas/PantryItem'
        cartLines:
          type: array
          items:
            $ref: '#/components/schemas/CartLine'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/Suggestion'
        trips:
          type: array
          items:
            $ref: '#/components/schemas/Trip'
      required:
      - cartLines
      - cursor
      - household
      - ledgerVersion
      - pantryItems
      - participants
      - suggestions
      - trips
    TransferOwnershipRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        cover:
          $ref: '#/components/schemas/TripCover'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        participantIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        isDeleted:
          type: boolean
      required:
      - cover
      - endDate
      - id
      - isDeleted
      - name
      - participantIds
      - startDate
    TripCover:
      enum:
      - hills
      - beach
      - city
      - road
      type: string
    TripSummary:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
        totalPaise:
          type: integer
        expenseCount:
          type: integer
        myBalancePaise:
          type: integer
          description: Positive when the caller is owed.
        isSettled:
          type: boolean
          description: Whether every balance is zero.
      required:
      - expenseCount
      - isSettled
      - myBalancePaise
      - totalPaise
      - tripId
    Unit:
      enum:
      - pc
      - g
      - kg
      - ml
      - l
      type: string
    UpdateCartLineOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/UpdateCartLineOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/UpdateCartLineRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    UpdateCartLineOperationTypeEnum:
      enum:
      - update_cart_line
      type: string
    UpdateCartLineRequest:
      type: object
      description: '`id` and the changed fields. Send `quantity` and `unit` together.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        quantity:
          type: number
          format: double
          maximum: 99999
          minimum: 0.001
        unit:
          $ref: '#/components/schemas/Unit'
        status:
          $ref: '#/components/schemas/CartLineStatus'
      required:
      - id
    UpdateExpenseRequest:
      type: object
      description: An omitted `store` or `lines` is kept. Lines are never stocked
        by an edit.
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 100
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          maxItems: 50
          minItems: 1
        date:
          type: string
          format: date
        store:
          type: string
          nullable: true
          maxLength: 120
        lines:
          type: array
          items:
            $ref: '#/components/schemas/BillLineRequest'
          maxItems: 300
        version:
          type: integer
          minimum: 1
          description: The version that was edited. A newer saved version gives 409
            `edit_conflict`.
      required:
      - amountPaise
      - date
      - payerId
      - shares
      - splitMode
      - title
      - type
    UpdateItemOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/UpdateItemOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/UpdateItemRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    UpdateItemOperationTypeEnum:
      enum:
      - update_item
      type: string
    UpdateItemRequest:
      type: object
      description: '`id` and the changed fields. The quantity changes only through
        stock events.'
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
          nullable: true
        barcode:
          type: string
          nullable: true
          minLength: 1
          description: Added to the item's barcodes.
          maxLength: 32
        packSize:
          allOf:
          - $ref: '#/components/schemas/ItemPackSizeRequest'
          nullable: true
        bestBeforeDate:
          type: string
          format: date
          nullable: true
        usualDurationDays:
          type: integer
          maximum: 730
          minimum: 1
          nullable: true
        name:
          type: string
          minLength: 1
          maxLength: 200
        category:
          $ref: '#/components/schemas/Category'
        unit:
          $ref: '#/components/schemas/Unit'
        lowThreshold:
          type: number
          format: double
          maximum: 99999
          minimum: 0
        lowThresholdUnit:
          allOf:
          - $ref: '#/components/schemas/Unit'
          description: Defaults to `unit`, then to the item's unit.
      required:
      - id
    UpdateRecurringExpenseRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ExpenseType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        amountPaise:
          type: integer
          maximum: 100000000
          minimum: 100
        payerId:
          type: string
          format: uuid
        splitMode:
          $ref: '#/components/schemas/SplitMode'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          maxItems: 50
          minItems: 1
        frequency:
          $ref: '#/components/schemas/Frequency'
        startDate:
          type: string
          format: date
          description: The first occurrence; it fixes the day of the rest.
        isPaused:
          type: boolean
      required:
      - amountPaise
      - frequency
      - payerId
      - shares
      - splitMode
      - startDate
      - title
      - type
    UpdateTripRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        cover:
          $ref: '#/components/schemas/TripCover'
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        participantIds:
          type: array
          items:
            type: string
            format: uuid
          description: The members and existing guests to have on the trip.
          maxItems: 50
        guestNames:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          description: New guests to add.
          maxItems: 50
      required:
      - endDate
      - name
      - participantIds
      - startDate
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        avatarUrl:
          type: string
        upiId:
          type: string
      required:
      - avatarUrl
      - email
      - id
      - name
      - upiId
    VoidStockEventOperationRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 64
        type:
          $ref: '#/components/schemas/VoidStockEventOperationTypeEnum'
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/RowIdRequest'
      required:
      - id
      - occurredAt
      - payload
      - type
    VoidStockEventOperationTypeEnum:
      enum:
      - void_stock_event
      type: string
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
