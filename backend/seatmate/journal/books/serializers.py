from rest_framework import serializers

from seatmate.journal.models import Book


class BookSerializer(serializers.Serializer[Book]):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    status = serializers.ChoiceField(Book.Status.choices, read_only=True)
    sizeBytes = serializers.IntegerField(source="size_bytes", read_only=True)
    fileUrl = serializers.HyperlinkedIdentityField("book-file", lookup_url_kwarg="id")
