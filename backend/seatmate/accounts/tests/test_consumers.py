import pytest
from channels.db import database_sync_to_async

from seatmate.accounts.consumers import UNAUTHORIZED_CLOSE_CODE
from seatmate.accounts.sessions import end_all_sessions
from seatmate.accounts.tests.factories import AccountFactory
from seatmate.accounts.tests.sockets import open_authenticated_socket, open_socket
from seatmate.core.events import publish_resource_change

pytestmark = pytest.mark.django_db(transaction=True)


async def test_socket_receives_its_accounts_event(account):
    async with open_authenticated_socket(account) as socket:
        await database_sync_to_async(publish_resource_change)([account.pk], "trips")

        assert await socket.receive_json_from(10) == {
            "type": "resourceChanged",
            "resource": "trips",
        }


async def test_socket_does_not_receive_another_accounts_event(account):
    other_account = await database_sync_to_async(AccountFactory)()
    async with open_authenticated_socket(account) as socket:
        await database_sync_to_async(publish_resource_change)([other_account.pk], "trips")

        assert await socket.receive_nothing()


@pytest.mark.parametrize("frame", ['{"access": "invalid"}', "[]", "not JSON"])
async def test_invalid_first_frame_closes_the_socket(frame):
    async with open_socket() as socket:
        await socket.send_to(frame)

        assert (await socket.receive_output(10))["code"] == UNAUTHORIZED_CLOSE_CODE


async def test_ending_the_sessions_closes_the_socket(account):
    async with open_authenticated_socket(account) as socket:
        await database_sync_to_async(end_all_sessions)(account)

        assert (await socket.receive_output(10))["code"] == UNAUTHORIZED_CLOSE_CODE
