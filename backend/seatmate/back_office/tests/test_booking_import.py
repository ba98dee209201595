from datetime import datetime

import pytest
from django.core.management import call_command

from seatmate.back_office.booking_import.errors import BookingFileError
from seatmate.back_office.tests.booking_files import SAMPLE, SAMPLE_PATH, import_text
from seatmate.customers.models import Customer
from seatmate.messaging.models import Message
from seatmate.privacy.erasure import erase_account
from seatmate.trips.models import Participant, Tour, Trip


@pytest.fixture(autouse=True)
def before_the_season(time_machine):
    time_machine.move_to("2028-01-10T12:00Z")


def get_participants(booking_number="BW-28101"):
    return list(
        Participant.objects.filter(trip__booking_number=booking_number).values_list(
            "name", "seat", "is_booker"
        )
    )


def test_command_creates_the_participants_of_a_booking():
    call_command("import_bookings", SAMPLE_PATH)

    assert get_participants() == [
        ("Jörg Weißgerber", "3A", True),
        ("Renée Weißgerber", "3B", False),
    ]


def test_departure_time_is_local_to_the_tour():
    import_text()

    assert Trip.objects.get(booking_number="BW-28101").departure_time == datetime.fromisoformat(
        "2028-09-17T04:30Z"
    )


def test_preview_changes_nothing():
    import_text(is_preview=True)

    assert not Tour.objects.exists()


def test_file_with_one_error_changes_nothing():
    with pytest.raises(BookingFileError):
        import_text(SAMPLE.replace("cancelled", "perhaps"))

    assert not Tour.objects.exists()


def test_two_participants_of_one_name_are_both_imported():
    import_text(SAMPLE.replace("Renée", "Jörg"))

    assert {seat for _, seat, _ in get_participants()} == {"3A", "3B"}


class TestSecondImport:
    @pytest.fixture(autouse=True)
    def first_import(self, before_the_season, db):
        import_text()

    def test_unchanged_file_sends_no_message_after_an_admin_edit(self):
        Trip.objects.update(departure_name="North gate")

        import_text()

        assert not Message.objects.exists()

    def test_changed_value_is_written_and_an_edited_one_is_kept(self):
        Customer.objects.update(phone="+49 171 3920045")

        import_text(SAMPLE.replace("Dresden", "Leipzig"))

        customer = Customer.objects.get(customer_number="C-1001")
        assert (customer.city, customer.phone) == ("Leipzig", "+49 171 3920045")

    def test_changed_departure_time_sends_one_message(self):
        import_text(SAMPLE.replace("07:25", "07:40"))

        assert Message.objects.get().trip.booking_number == "BW-28102"

    def test_replaced_participant_is_replaced(self):
        import_text(SAMPLE.replace("Renée Weißgerber,3B", "Paul Weißgerber,4C"))

        assert get_participants()[1:] == [("Paul Weißgerber", "4C", False)]

    def test_seat_that_staff_changed_is_kept(self):
        Participant.objects.filter(seat="3B").update(seat="1A")

        import_text(SAMPLE.replace("3A", "2A"))

        assert [seat for _, seat, _ in get_participants()] == ["2A", "1A"]

    def test_booking_that_staff_deleted_stays_deleted(self):
        Trip.objects.get(booking_number="BW-28102").delete()

        import_text()

        assert Trip.objects.count() == 2

    def test_deleted_personal_data_stays_deleted(self, account):
        Customer.objects.filter(customer_number="C-1001").update(account=account)
        erase_account(account)

        import_text(SAMPLE.replace("3A", "2A"))

        assert not Customer.objects.filter(last_name="Weißgerber").exists()
        assert {name for name, _, _ in get_participants()} == {"Deleted"}

    def test_erased_customer_is_not_restored_by_a_booking_that_staff_deleted(self, account):
        Trip.objects.get(booking_number="BW-28103").delete()
        Customer.objects.filter(customer_number="C-1001").update(account=account)
        erase_account(account)

        import_text()

        assert not Customer.objects.filter(last_name="Weißgerber").exists()

    def test_tour_whose_code_staff_changed_is_not_duplicated(self):
        Tour.objects.filter(code="TUS-2809").update(code="TUS-A")

        import_text()

        assert Tour.objects.count() == 2

    def test_participant_whose_name_staff_corrected_is_not_duplicated(self):
        Participant.objects.filter(seat="3B").update(name="Renate Weißgerber")

        import_text(SAMPLE.replace("3B", "4B"))

        assert get_participants()[1:] == [("Renate Weißgerber", "4B", False)]

    def test_new_departure_time_is_on_the_date_to_which_staff_moved_the_tour(self):
        Tour.objects.filter(code="TUS-2809").update(start_date="2028-09-20")

        import_text(SAMPLE.replace("07:25", "07:40"))

        assert Trip.objects.get(booking_number="BW-28102").departure_time == datetime.fromisoformat(
            "2028-09-20T05:40Z"
        )

    def test_transferred_booking_is_no_longer_linked_to_its_former_holder(
        self, account, api_client
    ):
        Trip.objects.get(booking_number="BW-28102").accesses.create(account=account)

        import_text(SAMPLE.replace("C-1002", "C-1003"))

        assert api_client.get("/api/v1/trips").json() == []
