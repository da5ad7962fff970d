class PaymentGatewayError(Exception):
    """A gateway call did not complete."""


class GatewayUnavailableError(PaymentGatewayError):
    """A timeout, throttling or an outage. A write may or may not have been applied."""


class GatewayRejectedError(PaymentGatewayError):
    """The gateway refused the request, and will refuse it again if it is repeated unchanged."""


class AddressRejectedError(GatewayRejectedError):
    """The gateway does not accept the shipping address."""
