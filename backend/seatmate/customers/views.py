from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.customers.serializers import ProfileSerializer
from seatmate.customers.services import get_customer


class ProfileView(APIView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        account = get_account(request)
        profile = {"account": account, "customer": get_customer(account)}
        return Response(ProfileSerializer(profile).data)
