from datetime import date

import factory

from seatmate.customers.models import Customer


class CustomerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Customer

    customer_number = factory.Sequence(lambda index: f"CUSTOMER-{index}")
    first_name = "Ingrid"
    last_name = "Bauer"
    birth_date = date(1950, 6, 15)
    street = "Lindenallee 4"
    postal_code = "01067"
    city = "Dresden"
    country = "Germany"
    phone = "+49 30 23125001"
    email = factory.Sequence(lambda index: f"customer{index}@example.com")
