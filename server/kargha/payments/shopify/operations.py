"""The Admin API's GraphQL operations. Each selects one root field."""

from kargha.payments.shopify.transport import Operation

_MONEY_FRAGMENT = """
fragment MoneyFields on MoneyBag { presentmentMoney { amount currencyCode } }
"""

_ORDER_FRAGMENTS = f"""{_MONEY_FRAGMENT}
fragment OrderFields on Order {{
  id displayFinancialStatus cancelledAt updatedAt test
  customAttributes {{ key value }}
  customer {{ id }}
  shippingAddress {{ name phone address1 address2 city provinceCode zip countryCodeV2 }}
  subtotalPriceSet {{ ...MoneyFields }}
  totalShippingPriceSet {{ ...MoneyFields }}
  totalTaxSet {{ ...MoneyFields }}
  totalPriceSet {{ ...MoneyFields }}
  totalReceivedSet {{ ...MoneyFields }}
  totalRefundedSet {{ ...MoneyFields }}
}}
"""

_DRAFT_ORDER_FRAGMENTS = f"""{_ORDER_FRAGMENTS}
fragment DraftOrderFields on DraftOrder {{
  id invoiceUrl ready
  customer {{ id }}
  subtotalPriceSet {{ ...MoneyFields }}
  order {{ ...OrderFields }}
}}
"""

CREATE_DRAFT_ORDER = Operation(
    """
    mutation CreateDraftOrder($input: DraftOrderInput!) {
      draftOrderCreate(input: $input) {
        draftOrder { ...DraftOrderFields }
        userErrors { field message }
      }
    }
    """
    + _DRAFT_ORDER_FRAGMENTS,
    is_idempotent=False,
)

GET_DRAFT_ORDER = Operation(
    "query GetDraftOrder($id: ID!) { draftOrder(id: $id) { ...DraftOrderFields } }"
    + _DRAFT_ORDER_FRAGMENTS,
    is_idempotent=True,
)

FIND_DRAFT_ORDER = Operation(
    """
    query FindDraftOrder($query: String!) {
      draftOrders(first: 1, query: $query) { nodes { ...DraftOrderFields } }
    }
    """
    + _DRAFT_ORDER_FRAGMENTS,
    is_idempotent=True,
)

DELETE_DRAFT_ORDER = Operation(
    """
    mutation DeleteDraftOrder($id: ID!) {
      draftOrderDelete(input: {id: $id}) { userErrors { field message } }
    }
    """,
    is_idempotent=True,
)

GET_ORDER = Operation(
    "query GetOrder($id: ID!) { order(id: $id) { ...OrderFields } }" + _ORDER_FRAGMENTS,
    is_idempotent=True,
)

LIST_UPDATED_ORDERS = Operation(
    """
    query ListUpdatedOrders($query: String!, $after: String) {
      orders(first: 25, after: $after, query: $query, sortKey: UPDATED_AT) {
        nodes { ...OrderFields }
        pageInfo { hasNextPage endCursor }
      }
    }
    """
    + _ORDER_FRAGMENTS,
    is_idempotent=True,
)

CANCEL_ORDER = Operation(
    """
    mutation CancelOrder($id: ID!) {
      orderCancel(
        orderId: $id
        reason: OTHER
        restock: false
        notifyCustomer: false
        refundMethod: {originalPaymentMethodsRefund: true}
      ) {
        userErrors: orderCancelUserErrors { code field message }
      }
    }
    """,
    is_idempotent=False,
)

GET_SUGGESTED_REFUND = Operation(
    """
    query GetSuggestedRefund($id: ID!) {
      order(id: $id) {
        suggestedRefund(suggestFullRefund: true) {
          suggestedTransactions {
            gateway
            parentTransaction { id }
            maximumRefundableSet { ...MoneyFields }
          }
        }
      }
    }
    """
    + _MONEY_FRAGMENT,
    is_idempotent=True,
)

CREATE_REFUND = Operation(
    """
    mutation CreateRefund($input: RefundInput!, $idempotencyKey: String!) {
      refundCreate(input: $input) @idempotent(key: $idempotencyKey) {
        userErrors { field message }
      }
    }
    """,
    is_idempotent=True,
)

ERASE_CUSTOMER = Operation(
    """
    mutation EraseCustomer($id: ID!) {
      customerRequestDataErasure(customerId: $id) { userErrors { code field message } }
    }
    """,
    is_idempotent=False,
)
