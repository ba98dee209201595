from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account, get_login_session
from seatmate.core.serializers import validate_input
from seatmate.messaging.serializers import DeviceSerializer, MessageSerializer, ReceiptSerializer
from seatmate.messaging.services import get_inbox, record_receipt, register_device, remove_device


class InboxView(APIView):
    @extend_schema(responses=MessageSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(MessageSerializer(get_inbox(get_account(request)), many=True).data)


class ReceiptView(APIView):
    @extend_schema(request=ReceiptSerializer, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_input(ReceiptSerializer, request.data)
        record_receipt(account=get_account(request), message_id=id, **data)
        return Response(status=204)


class DeviceListView(APIView):
    @extend_schema(request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        register_device(
            session=get_login_session(request), **validate_input(DeviceSerializer, request.data)
        )
        return Response(status=204)


class DeviceView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, token: str) -> Response:
        remove_device(account=get_account(request), token=token)
        return Response(status=204)
