from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.privacy.serializers import DeletionRequestSerializer
from seatmate.privacy.services import request_deletion


class DeletionRequestView(APIView):
    @extend_schema(request=None, responses={201: DeletionRequestSerializer})
    def post(self, request: Request) -> Response:
        deletion_request = request_deletion(get_account(request))
        return Response(DeletionRequestSerializer(deletion_request).data, status=201)
