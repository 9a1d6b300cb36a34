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
components:
  schemas:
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
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
