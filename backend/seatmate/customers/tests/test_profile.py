from seatmate.customers.tests.factories import CustomerFactory


def test_profile_without_a_bound_record_has_no_customer(api_client, account):
    CustomerFactory(email=account.email)

    assert api_client.get("/api/v1/profile").json()["customer"] is None


def test_profile_shows_the_newest_of_duplicate_records(api_client, account):
    CustomerFactory(account=account, city="Dresden")
    CustomerFactory(account=account, city="Leipzig")

    assert api_client.get("/api/v1/profile").json()["customer"]["city"] == "Leipzig"
