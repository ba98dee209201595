from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.accounts.authentication import get_account
from seatmate.core.serializers import validate_input
from seatmate.emergencies.models import EmergencyReport
from seatmate.emergencies.serializers import EmergencyReportSerializer
from seatmate.emergencies.services import create_report


class EmergencyView(APIView):
    @extend_schema(request=EmergencyReportSerializer, responses={201: EmergencyReportSerializer})
    def post(self, request: Request) -> Response:
        data = validate_input(EmergencyReportSerializer, request.data)
        report = create_report(account=get_account(request), report_id=data.pop("id"), **data)
        return Response(EmergencyReportSerializer(report).data, status=201)


class EmergencyReportView(APIView):
    @extend_schema(responses=EmergencyReportSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        report = get_object_or_404(EmergencyReport, account=get_account(request), pk=id)
        return Response(EmergencyReportSerializer(report).data)
