from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seatmate.help_center.models import HelpArticle
from seatmate.help_center.serializers import HelpArticleSerializer


class HelpView(APIView):
    """Lists the articles of all languages, so that a change of language works offline."""

    @extend_schema(responses=HelpArticleSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(HelpArticleSerializer(HelpArticle.objects.all(), many=True).data)
