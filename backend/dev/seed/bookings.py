from datetime import date

from dev.seed.demo import Demo, build_local_datetime
from seatmate.customers.models import Customer
from seatmate.trips.models import Trip

# Trip and tour key, booking number, bay, local departure time, seats.
TRAVELLER_BOOKINGS = [
    ("garda", 27041, 7, "06:30", {"Helga Müller": "14A", "Werner Müller": "14B"}),
    ("prague", 27046, 4, "07:15", {"Helga Müller": "9C"}),
    ("tuscany", 26310, 7, "06:00", {"Helga Müller": "5A", "Werner Müller": "5B"}),
    ("venice", 26118, 2, "06:45", {"Helga Müller": "11C", "Werner Müller": "11D"}),
    ("norway", 25204, 5, "05:30", {"Helga Müller": "3A", "Werner Müller": "3B"}),
    ("holland", 25077, 4, "06:15", {"Helga Müller": "8D"}),
]


def seed_bookings(demo: Demo) -> None:
    traveller, _ = Customer.objects.get_or_create(
        customer_number=f"C-{demo.build_unique_number(2001)}",
        defaults={
            "account": demo.accounts["traveller"],
            "first_name": "Helga",
            "last_name": "Müller",
            "birth_date": date(1954, 3, 3),
            "street": "Beispielweg 12",
            "postal_code": "80331",
            "city": "Munich",
            "country": "Germany",
            "phone": "+49 89 99998 231",
            "email": demo.accounts["traveller"].email,
        },
    )
    new_traveller, _ = Customer.objects.get_or_create(
        customer_number=f"C-{demo.build_unique_number(2002)}",
        defaults={
            "first_name": "Karl",
            "last_name": "Schröder",
            "birth_date": date(1949, 11, 21),
            "street": "Musterstraße 8",
            "postal_code": "85221",
            "city": "Dachau",
            "country": "Germany",
            "phone": "+49 89 99998 232",
            "email": demo.accounts["newTraveller"].email,
        },
    )
    for booking in TRAVELLER_BOOKINGS:
        demo.trips[booking[0]] = seed_trip(demo, traveller, *booking)
    demo.trips["unlinked"] = seed_trip(
        demo, new_traveller, "prague", 27050, 4, "07:15", {"Karl Schröder": "12A"}
    )


def seed_trip(
    demo: Demo,
    customer: Customer,
    tour_key: str,
    booking_number: int,
    bay_number: int,
    clock_time: str,
    seats_by_name: dict[str, str],
) -> Trip:
    tour = demo.tours[tour_key]
    trip, _ = Trip.objects.update_or_create(
        booking_number=f"BW-{demo.build_unique_number(booking_number)}",
        defaults={
            "tour": tour,
            "customer": customer,
            "departure_name": f"Munich central bus station, bay {bay_number}",
            "departure_lat": 48.1426,
            "departure_lon": 11.5496,
            "departure_time": build_local_datetime(tour.start_date, clock_time),
        },
    )
    for name, seat in seats_by_name.items():
        trip.participants.get_or_create(
            name=name, defaults={"seat": seat, "is_booker": name == customer.full_name}
        )
    return trip
