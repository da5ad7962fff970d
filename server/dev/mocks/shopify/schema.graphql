# The part of Shopify's Admin API that the shop uses.

scalar DateTime
scalar Decimal
scalar Money
scalar URL

directive @idempotent(key: String!) on FIELD

enum CurrencyCode { USD CAD EUR }
enum DraftOrderAppliedDiscountType { FIXED_AMOUNT PERCENTAGE }
enum OrderCancelReason { CUSTOMER DECLINED FRAUD INVENTORY STAFF OTHER }
enum OrderSortKeys { UPDATED_AT }
enum OrderTransactionKind { REFUND }

type MoneyV2 { amount: Decimal!, currencyCode: CurrencyCode! }
type MoneyBag { presentmentMoney: MoneyV2! }
type Attribute { key: String!, value: String }
type Customer { id: ID! }
type OrderTransaction { id: ID! }
type PageInfo { hasNextPage: Boolean!, endCursor: String }
type UserError { field: [String!], message: String! }
type CodedUserError { code: String, field: [String!], message: String! }

type MailingAddress {
  name: String
  phone: String
  address1: String
  address2: String
  city: String
  provinceCode: String
  zip: String
  countryCodeV2: String
}

type SuggestedOrderTransaction {
  gateway: String
  parentTransaction: OrderTransaction
  maximumRefundableSet: MoneyBag
}
type SuggestedRefund { suggestedTransactions: [SuggestedOrderTransaction!]! }

type Order {
  id: ID!
  displayFinancialStatus: String
  cancelledAt: DateTime
  updatedAt: DateTime!
  test: Boolean!
  customAttributes: [Attribute!]!
  customer: Customer
  shippingAddress: MailingAddress
  subtotalPriceSet: MoneyBag
  totalShippingPriceSet: MoneyBag!
  totalTaxSet: MoneyBag
  totalPriceSet: MoneyBag!
  totalReceivedSet: MoneyBag!
  totalRefundedSet: MoneyBag!
  suggestedRefund(suggestFullRefund: Boolean): SuggestedRefund
}
type OrderConnection { nodes: [Order!]!, pageInfo: PageInfo! }

type DraftOrder {
  id: ID!
  invoiceUrl: URL
  ready: Boolean!
  customer: Customer
  subtotalPriceSet: MoneyBag!
  order: Order
}
type DraftOrderConnection { nodes: [DraftOrder!]! }

input MoneyInput { amount: Decimal!, currencyCode: CurrencyCode! }
input AttributeInput { key: String!, value: String! }
input ShippingLineInput { title: String, priceWithCurrency: MoneyInput }
input DraftOrderDeleteInput { id: ID! }
input OrderCancelRefundMethodInput { originalPaymentMethodsRefund: Boolean }

input MailingAddressInput {
  firstName: String
  lastName: String
  phone: String
  address1: String
  address2: String
  city: String
  provinceCode: String
  zip: String
  countryCode: String
}

input DraftOrderLineItemInput {
  title: String
  sku: String
  quantity: Int!
  originalUnitPriceWithCurrency: MoneyInput
  requiresShipping: Boolean
  taxable: Boolean
}

input DraftOrderAppliedDiscountInput {
  title: String
  value: Float!
  valueType: DraftOrderAppliedDiscountType!
}

input DraftOrderInput {
  email: String
  note: String
  tags: [String!]
  customAttributes: [AttributeInput!]
  presentmentCurrencyCode: CurrencyCode
  lineItems: [DraftOrderLineItemInput!]
  appliedDiscount: DraftOrderAppliedDiscountInput
  allowDiscountCodesInCheckout: Boolean
  acceptAutomaticDiscounts: Boolean
  shippingAddress: MailingAddressInput
  shippingLine: ShippingLineInput
}

input OrderTransactionInput {
  orderId: ID!
  parentId: ID
  kind: OrderTransactionKind!
  gateway: String!
  amount: Money!
}
input RefundInput { orderId: ID!, currency: CurrencyCode, transactions: [OrderTransactionInput!] }

type DraftOrderCreatePayload { draftOrder: DraftOrder, userErrors: [UserError!]! }
type DraftOrderDeletePayload { userErrors: [UserError!]! }
type OrderCancelPayload { orderCancelUserErrors: [CodedUserError!]! }
type RefundCreatePayload { userErrors: [UserError!]! }
type CustomerRequestDataErasurePayload { userErrors: [CodedUserError!]! }

type Query {
  draftOrder(id: ID!): DraftOrder
  draftOrders(first: Int!, query: String): DraftOrderConnection!
  order(id: ID!): Order
  orders(first: Int!, after: String, query: String, sortKey: OrderSortKeys): OrderConnection!
}

type Mutation {
  draftOrderCreate(input: DraftOrderInput!): DraftOrderCreatePayload
  draftOrderDelete(input: DraftOrderDeleteInput!): DraftOrderDeletePayload
  orderCancel(
    orderId: ID!
    reason: OrderCancelReason!
    restock: Boolean!
    notifyCustomer: Boolean
    refundMethod: OrderCancelRefundMethodInput
  ): OrderCancelPayload
  refundCreate(input: RefundInput!): RefundCreatePayload
  customerRequestDataErasure(customerId: ID!): CustomerRequestDataErasurePayload
}
