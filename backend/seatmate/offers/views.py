from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.serializers import validate_input
from seatmate.offers.serializers import EnquirySerializer, OfferSerializer
from seatmate.offers.services import create_enquiry, get_valid_offers


class OfferListView(APIView):
    @extend_schema(responses=OfferSerializer(many=True))
    def get(self, request: Request) -> Response:
        offers = get_valid_offers(get_account(request))
        return Response(OfferSerializer(offers, many=True, context={"request": request}).data)


class EnquiryView(APIView):
    @extend_schema(request=EnquirySerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        data = validate_input(EnquirySerializer, request.data)
        create_enquiry(account=get_account(request), offer_id=id, **data)
        return Response(status=204)
