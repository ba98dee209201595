from datetime import date

import factory

from seatmate.offers.models import Offer


class OfferFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Offer

    title = "Dolomites"
    summary = "Five days in the mountains."
    body = "With half board."
    price_text = "from €649"
    valid_from = date(2020, 1, 1)
    valid_to = date(2099, 1, 1)
