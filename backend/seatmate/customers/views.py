from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.serializers import validate_input
from seatmate.customers.change_requests import create_change_request
from seatmate.customers.serializers import ProfileChangeSerializer, ProfileSerializer
from seatmate.customers.services import get_customer


class ProfileView(APIView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        account = get_account(request)
        profile = {"account": account, "customer": get_customer(account)}
        return Response(ProfileSerializer(profile).data)


class ChangeRequestView(APIView):
    @extend_schema(responses=ProfileChangeSerializer(many=True))
    def get(self, request: Request) -> Response:
        change_requests = get_account(request).change_requests.all()
        return Response(ProfileChangeSerializer(change_requests, many=True).data)

    @extend_schema(request=ProfileChangeSerializer, responses={201: ProfileChangeSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(ProfileChangeSerializer, request.data)
        change_request = create_change_request(
            account=get_account(request), request_id=data["id"], fields=data["fields"]
        )
        return Response(ProfileChangeSerializer(change_request).data, status=201)
