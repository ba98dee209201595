from typing import Any

from rest_framework import serializers

from seatmate.help_center.models import HelpArticle


class HelpArticleSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    language = serializers.CharField()
    topic = serializers.ChoiceField(HelpArticle.Topic.choices)
    title = serializers.CharField()
    body = serializers.CharField()
