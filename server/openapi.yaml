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
  /stock-events:
    get:
      operationId: listStockEvents
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: '`next` of the previous page.'
      - in: query
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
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
components:
  schemas:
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
      required:
      - devices
      - exportedAt
      - households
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
    GoogleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - idToken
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
    ItemHistoryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockEvent'
        next:
          type: string
          format: uuid
          nullable: true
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
    JoinHouseholdRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - inviteCode
    LeaveHouseholdRequest:
      type: object
      properties:
        successorId:
          type: string
          format: uuid
          description: The user who becomes the owner when the owner leaves.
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
      - $ref: '#/components/schemas/DismissSuggestionOperationRequest'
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
          dismiss_suggestion: '#/components/schemas/DismissSuggestionOperationRequest'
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
      required:
      - cartLines
      - cursor
      - household
      - ledgerVersion
      - pantryItems
      - participants
      - suggestions
    TransferOwnershipRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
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
