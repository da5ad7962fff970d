"""Links to the tracking pages of the carriers that the shop knows."""

from urllib.parse import quote

TRACKING_URL_TEMPLATES = {
    "DHL Express": "https://www.dhl.com/global-en/home/tracking.html?submit=1&tracking-id={}",
    "FedEx": "https://www.fedex.com/fedextrack/?trknbr={}",
    "UPS": "https://www.ups.com/track?tracknum={}",
    "USPS": "https://tools.usps.com/go/TrackConfirmAction?tLabels={}",
    "Aramex": "https://www.aramex.com/track/results?ShipmentNumber={}",
}


def build_tracking_url(carrier: str | None, tracking_number: str | None) -> str | None:
    """Match the carrier by its first word, so that "DHL" and "FedEx Ground" both have a link."""
    if not carrier or not tracking_number:
        return None
    for known_carrier, template in TRACKING_URL_TEMPLATES.items():
        if _get_brand(known_carrier) == _get_brand(carrier):
            return template.format(quote(tracking_number.replace(" ", ""), safe=""))
    return None


def _get_brand(carrier: str) -> str:
    return carrier.partition(" ")[0].casefold()
